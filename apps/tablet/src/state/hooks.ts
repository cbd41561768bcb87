import { createContext, use } from 'react';
import { useSelector } from 'react-redux';

import type { TabletCore } from '../runtime/core';
import type { TabletServices } from '../runtime/services';
import type { TabletRuntime } from '../runtime/tabletHost';
import type { TabletState } from './store';

export const RuntimeContext = createContext<TabletRuntime | null>(null);

export const useTabletSelector = useSelector.withTypes<TabletState>();

export function useCore(): TabletCore {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useCore requires a RuntimeContext provider');
  return runtime.core;
}

export function useServices(): TabletServices {
  const services = use(RuntimeContext)?.services;
  if (!services) throw new Error('useServices requires a paired tablet');
  return services;
}
