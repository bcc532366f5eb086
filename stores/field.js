import { create } from 'zustand';

export const useField = create(() => ({ workspace: null, unsent: 0 }));
