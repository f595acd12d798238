import { createContext, type ReactNode } from 'react';

export interface SheetFrame {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  requestClose: () => void;
  setFooterHeight: (height: number) => void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetFrame | null>(null);

/** Registers an open sheet with the OverlayProvider and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<(() => () => void) | null>(null);
