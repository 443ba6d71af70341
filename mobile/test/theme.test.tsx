import { act, render, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { colorScheme } from 'react-native-css-interop/dist/runtime/native/appearance-observables';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { StatusPill } from '../components/common/StatusPill';
import { FONTS, PALETTES } from '../config/theme';

test('classes resolve to the theme on a phone, in light and dark', () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'android' },
      stdio: 'pipe',
    }
  );
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  render(<StatusPill tone="good" label="Occupied" />);

  for (const scheme of ['light', 'dark'] as const) {
    act(() => colorScheme.set(scheme));
    const { color, ...type } = screen.getByText('Occupied').props.style;
    expect(color.toUpperCase()).toBe(PALETTES[scheme].good);
    expect(type).toEqual({ fontFamily: FONTS.strong, fontSize: 12 });
  }
});
