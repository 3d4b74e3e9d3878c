import type { Coordinate } from '@lookabout/domain';
import { Group, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { TownMap, useTown } from '@/features/town';
import { parsePosition } from '../services/place-form-schema';
import type { PlaceFormProps } from '../types';
import { PositionMarker } from './PositionMarker';

export function PositionSection({ form }: PlaceFormProps): ReactElement {
  const townQuery = useTown();
  const position = parsePosition(form.values);
  const setPosition = ({ lat, lon }: Coordinate): void => {
    form.setFieldValue('lat', lat);
    form.setFieldValue('lon', lon);
  };

  return (
    <Section title="Position">
      <QueryState query={townQuery}>
        {(town) =>
          town?.tileUrlTemplates ? (
            <div>
              <TownMap town={town} initialCenter={position ?? town.center}>
                {(map) => (
                  <PositionMarker
                    map={map}
                    position={position}
                    categoryId={form.values.categoryId}
                    onChange={setPosition}
                  />
                )}
              </TownMap>
              <Text size="xs" c={form.errors.lat ? 'error' : 'dimmed'} mt="xs">
                Click the map or drag the pin to the entrance: directions end there.
              </Text>
            </div>
          ) : (
            <Banner tone="primary">
              Once you have imported the town’s map, you can point at the position here.
            </Banner>
          )
        }
      </QueryState>
      <Group grow align="start">
        <TextInput label="Latitude" {...form.getInputProps('lat')} />
        <TextInput label="Longitude" {...form.getInputProps('lon')} />
      </Group>
    </Section>
  );
}
