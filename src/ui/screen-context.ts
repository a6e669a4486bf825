import { createContext, type ReactNode } from 'react';

/** The distance from the window's bottom edge to the top of the floating tabs; 0 without tabs. */
export const BottomClearanceContext = createContext(0);

/** An element that every screen pins above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
