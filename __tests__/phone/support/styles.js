import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { Platform, StyleSheet } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { stylesPath } from './styles-path';

const compiled = structuredClone(deserialize(readFileSync(stylesPath(Platform.OS))));

export function loadStyles() {
  injectData(compiled);
  // NativeWind leaves this out under Jest.
  require('react-native-css-interop/dist/runtime/components');
}

/** `n` holds a class's rules, and `d` a rule's declarations. */
const declares = (name) => compiled.rules[name]?.n?.some(({ d }) => d?.length > 0);

const isUnconverted = (value) =>
  typeof value === 'string' ? /var\(|calc\(|\d(?:r?em|vh|vw)\b/.test(value) : Number.isNaN(value);

/** Classes that have no rule on a phone, and classes or CSS that reach a native view as they are. */
export function styleFaults(root) {
  const faults = new Set();
  root.findAll(({ type, props }) => {
    for (const name of ['className', 'contentContainerClassName']) {
      if (!props[name]) continue;
      if (typeof type === 'string') faults.add(`${type} was given ${name}="${props[name]}"`);
      for (const token of props[name].split(/\s+/).filter(Boolean)) {
        if (!token.startsWith('web:') && !declares(token))
          faults.add(`The class ${token} does nothing on a phone`);
      }
    }
    if (typeof type !== 'string') return false;
    for (const [key, value] of Object.entries(StyleSheet.flatten(props.style) ?? {})) {
      if (isUnconverted(value)) faults.add(`${type} has ${key}: ${value}`);
    }
    return false;
  });
  return [...faults];
}
