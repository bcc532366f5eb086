import { Asset } from 'expo-asset';
import { AppError } from '../utils/AppError';

export async function assetText(imported) {
  const response = await fetch(Asset.fromModule(imported).uri);
  if (!response.ok) throw new AppError('server_failed');
  return response.text();
}
