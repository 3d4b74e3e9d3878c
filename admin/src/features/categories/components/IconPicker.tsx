import type { CategoryIcon } from '@lookabout/domain';
import { Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { QueryState } from '@/components/QueryState';
import { SEARCH_DEBOUNCE_MS } from '@/constants/timing';
import { fetchIcons } from '../services/categories.api';
import classes from './IconPicker.module.css';

interface IconPickerProps {
  initialIcon: CategoryIcon | null;
  error: ReactNode;
  onChange: (iconName: string) => void;
}

/** Keeps `selectedIcon` visible, whatever the search finds. */
function includeIcon(icons: CategoryIcon[], selectedIcon: CategoryIcon | null): CategoryIcon[] {
  if (!selectedIcon || icons.some(({ name }) => name === selectedIcon.name)) return icons;
  return [selectedIcon, ...icons];
}

export function IconPicker({ initialIcon, error, onChange }: IconPickerProps): ReactElement {
  const [selectedIcon, setSelectedIcon] = useState(initialIcon);
  const [search, setSearch] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  const iconsQuery = useQuery({
    queryKey: ['icons', search],
    queryFn: () => fetchIcons(search),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
  const selectIcon = (icon: CategoryIcon): void => {
    setSelectedIcon(icon);
    onChange(icon.name);
  };

  return (
    <Stack gap="sm">
      <TextInput
        type="search"
        label="Icon"
        placeholder="Search in English, such as “wine” or “boat”"
        leftSection={<Icon path={mdiMagnify} />}
        error={error}
        onChange={(event) => setSearch(event.currentTarget.value)}
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
      <div className={classes.results}>
        <QueryState query={iconsQuery}>
          {(icons) => (
            <div role="radiogroup" aria-label="Icons" className={classes.grid}>
              {includeIcon(icons, selectedIcon).map((icon) => (
                <label key={icon.name} title={icon.name} className={classes.option}>
                  <input
                    type="radio"
                    name="icon"
                    aria-label={icon.name}
                    checked={icon.name === selectedIcon?.name}
                    onChange={() => selectIcon(icon)}
                  />
                  <Icon path={icon.path} sizePx={26} />
                </label>
              ))}
            </div>
          )}
        </QueryState>
        {iconsQuery.data?.length === 0 && (
          <Text c="dimmed" ta="center" p="lg">
            No icon matches. Try a simpler word.
          </Text>
        )}
      </div>
    </Stack>
  );
}
