import type { DeviceSettings } from '@daykeep/core/device';
import { listCurrencies } from '@daykeep/domain/profile';
import { useFormatter, useRecordRepository, useRecords } from '@daykeep/state/app';
import { useDevice, useDeviceSettings } from '@daykeep/state/device';
import { RowGroup, Section, spacing, Text, type SheetOption } from '@daykeep/ui';
import Coins from 'lucide-react-native/icons/coins';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AssistantSettingsRow } from '../../assistant/AssistantSettingsRow';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCE_OPTIONS: SheetOption<DeviceSettings['appearance']>[] = [
  { value: 'system', label: 'System', description: 'Follows your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection(): ReactNode {
  const { settings } = useDevice().device;
  return (
    <Section title="Preferences">
      <RowGroup>
        <CurrencyRow />
        <ChoiceRow
          title="Appearance"
          icon={SunMoon}
          color="indigo"
          options={APPEARANCE_OPTIONS}
          value={useDeviceSettings().appearance}
          saveValue={(appearance) => settings.update({ appearance })}
        />
        <AssistantSettingsRow />
      </RowGroup>
    </Section>
  );
}

function CurrencyRow(): ReactNode {
  const records = useRecordRepository();
  const [profile] = useRecords('profile');
  const { currencyCode } = useFormatter();
  const options = useMemo(
    () =>
      listCurrencies(currencyCode).map(({ code, name, countryNames }) => ({
        value: code,
        label: name,
        description: [code, ...countryNames].join(' · '),
      })),
    [currencyCode],
  );
  return (
    <ChoiceRow
      title="Currency"
      icon={Coins}
      color="green"
      options={options}
      value={currencyCode}
      valueText={`${options[0]?.label} · ${currencyCode}`}
      searchLabel="Search currencies"
      footer={
        <Text variant="caption" color="textMuted" align="center" style={styles.note}>
          Your amounts keep their numbers. Nothing is converted.
        </Text>
      }
      saveValue={(currency) =>
        profile
          ? records.update('profile', profile.id, { currency })
          : records.create('profile', { currency })
      }
    />
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.sm } });
