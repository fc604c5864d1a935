import { Text, type ColorName } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

function getRunColor(run: string): ColorName {
  if (/^\d/.test(run)) return 'accent';
  return /^[a-z]/i.test(run) ? 'text' : 'secure';
}

/** Monospaced, with digits and symbols coloured, so that 0 and O or 1 and l can be told apart. */
export function PasswordText({ password }: { password: string }): ReactNode {
  const runs = password.match(/\d+|[a-z]+|[^a-z\d]+/gi) ?? [];
  return (
    <Text style={styles.monospace}>
      {runs.map((run, index) => (
        <Text key={index} color={getRunColor(run)} style={styles.monospace}>
          {run}
        </Text>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  monospace: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
