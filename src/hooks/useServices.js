import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const NativeViewsContext = createContext(null);

/** The device services that the entry point handed to the app. See docs/architecture.md. */
export function useServices() {
  return useContext(ServicesContext);
}

/** The native views that the entry point handed to the app: Pager, DatePicker and Camera. */
export function useNativeViews() {
  return useContext(NativeViewsContext);
}
