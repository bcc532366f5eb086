import { create } from 'zustand';
import { watchNetwork } from '../device/network';

/** `online` is a hint that a request is worth trying, never proof that it will arrive. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((state) => state.online);

export const watchConnection = () => watchNetwork((online) => useConnection.setState({ online }));
