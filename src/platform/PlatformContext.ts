import { createContext, useContext } from 'react';
import type { PlatformServices } from './types';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (services === null) {
    throw new Error('usePlatform requires a PlatformContext provider.');
  }
  return services;
}
