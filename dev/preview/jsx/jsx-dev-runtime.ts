import * as runtime from 'react/jsx-dev-runtime';
import { scaleTextProps } from './scaleTextProps';

export const Fragment = runtime.Fragment;

export const jsxDEV: typeof runtime.jsxDEV = (type, props, ...otherArguments) =>
  runtime.jsxDEV(type, scaleTextProps(type, props), ...otherArguments);
