import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { themes, type Theme } from './theme';

const STORAGE_KEY = 'kerbside.appearance';
const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  /** Applies `appearance` at once; rejects if it could not be stored for the next launch. */
  saveAppearance: (appearance: Appearance) => Promise<void>;
}

const ThemeContext = createContext<Theme>(themes.light);
const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders nothing until the saved override is read, so the wrong scheme never flashes. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (stored) => setAppearance(appearanceSchema.parse(stored)),
      () => setAppearance('system'),
    );
  }, []);

  const setting = useMemo<AppearanceSetting | null>(
    () =>
      appearance && {
        appearance,
        saveAppearance: (nextAppearance) => {
          setAppearance(nextAppearance);
          return AsyncStorage.setItem(STORAGE_KEY, nextAppearance);
        },
      },
    [appearance],
  );

  if (appearance === null) return null;

  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={themes[appearance === 'system' ? systemScheme : appearance]}>
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}

/** Forces the dark theme on a subtree that is navy in both schemes. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={themes.dark}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance requires a ThemeProvider ancestor');
  return setting;
}
