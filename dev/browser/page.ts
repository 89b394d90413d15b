import { darkColors, lightColors, type Colors } from '../../src/theme/colors';
import './fonts.css';

/** Makes each of the app's colours a CSS variable that follows the scheme. */
export function adoptAppColors(): void {
  const { style } = document.documentElement;
  style.colorScheme = 'light dark';
  for (const role of Object.keys(lightColors) as (keyof Colors)[]) {
    style.setProperty(
      `--${role}`,
      `light-dark(${lightColors[role]}, ${darkColors[role]})`,
    );
  }
}

export function elementById(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no #${id}`);
  return element;
}
