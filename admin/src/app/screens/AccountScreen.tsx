import { SegmentedControl, useMantineColorScheme } from '@mantine/core';
import type { ReactElement } from 'react';
import { Columns } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { PasswordForm, SignOutButton } from '@/features/session';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountScreen(): ReactElement {
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <Screen title="Account" actions={<SignOutButton />}>
      <Columns>
        <Section title="Password">
          <PasswordForm />
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            aria-label="Appearance"
            fullWidth
            data={THEME_OPTIONS}
            value={colorScheme}
            onChange={(value) => setColorScheme(value === 'dark' ? 'dark' : 'light')}
          />
        </Section>
      </Columns>
    </Screen>
  );
}
