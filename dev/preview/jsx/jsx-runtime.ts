import * as runtime from 'react/jsx-runtime';
import { scaleTextProps } from './scaleTextProps';

export const Fragment = runtime.Fragment;

export const jsx: typeof runtime.jsx = (type, props, key) =>
  runtime.jsx(type, scaleTextProps(type, props), key);

export const jsxs: typeof runtime.jsxs = (type, props, key) =>
  runtime.jsxs(type, scaleTextProps(type, props), key);
