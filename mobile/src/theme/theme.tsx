import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import palettes from './colors.json';

export type ColorName = keyof typeof palettes.light;
type ColorScheme = 'light' | 'dark';

/** A foreground colour that has a `-tint` background to go with it. */
export type Tone = {
  [Name in ColorName]: Name extends `${infer Foreground}-tint` ? Foreground : never;
}[ColorName];

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Record<ColorName, string> {
  return palettes[useContext(ColorSchemeContext)];
}

function createColorVariables(scheme: ColorScheme) {
  return vars(Object.fromEntries(Object.entries(palettes[scheme]).map(([name, value]) => [`--color-${name}`, value])));
}

const COLOR_VARIABLES = { light: createColorVariables('light'), dark: createColorVariables('dark') };

/** Defines the variables behind classes such as `bg-card` for one window: the app's root or a modal. */
export function ThemeView({ children }: Pick<ViewProps, 'children'>) {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[useContext(ColorSchemeContext)]}>
      {children}
    </View>
  );
}

const SDBM_HASH_MULTIPLIER = 65_599;

export function getOutletColor(outletId: string): string | undefined {
  const hash = [...outletId].reduce(
    (sum, character) => (sum * SDBM_HASH_MULTIPLIER + character.charCodeAt(0)) >>> 0,
    0,
  );
  return palettes.outlets[hash % palettes.outlets.length];
}
