import {
  colors,
  fontSizes,
  gradients,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../src/theme/tokens';

const PIXELS_PER_REM = 16;

/** Declares the app's tokens as custom properties, such as `--color-accent`. */
export function applyThemeTokens(root: HTMLElement): void {
  function declareGroup<Value>(
    prefix: string,
    tokens: Record<string, Value> | ArrayLike<Value>,
    formatValue: (value: Value) => string = String,
  ): void {
    for (const [name, value] of Object.entries(tokens)) {
      root.style.setProperty(`--${prefix}-${name}`, formatValue(value));
    }
  }
  const formatPixels = (pixels: number) => `${pixels}px`;

  declareGroup('color', colors);
  declareGroup('gradient', gradients.day);
  declareGroup('opacity', opacities);
  declareGroup('font', fontSizes, pixels => `${pixels / PIXELS_PER_REM}rem`);
  declareGroup('radius', radii, formatPixels);
  declareGroup('size', sizes, formatPixels);
  declareGroup('space', spacing, formatPixels);
}
