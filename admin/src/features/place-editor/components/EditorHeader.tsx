import { createPlacePageUrl, type EditablePlace } from '@lookabout/domain';
import { ActionIcon, Button, Group, Title } from '@mantine/core';
import { mdiArrowLeft, mdiDeleteOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { Banner } from '@/components/Banner';
import { DocumentTitle } from '@/components/DocumentTitle';
import { ExternalLinkButton } from '@/components/ExternalLinkButton';
import { Icon } from '@/components/Icon';
import { useCategory } from '@/features/categories';
import { usePlaceActions, useTablePath } from '@/features/places';

function TitleRow({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const tablePath = useTablePath();
  return (
    <Group>
      <DocumentTitle title={title} />
      <ActionIcon component={Link} to={tablePath} variant="default" aria-label="Back to the places">
        <Icon path={mdiArrowLeft} />
      </ActionIcon>
      <Title fz="xl" flex="1 1 14rem" miw={0}>
        {title}
      </Title>
      {children}
    </Group>
  );
}

function StoredPlaceHeader({ place }: { place: EditablePlace }): ReactElement {
  const { deletePlaces, restorePlaces, keepPlaces, isPending } = usePlaceActions([place.id]);
  const category = useCategory(place.fields.categoryId);
  const title = place.fields.name || category?.name || 'Place';
  const buttonProps = { variant: 'default', disabled: isPending };

  if (place.deleted) {
    return (
      <>
        <TitleRow title={title} />
        <Banner
          tone="error"
          action={
            <Button {...buttonProps} onClick={restorePlaces}>
              Restore
            </Button>
          }
        >
          This place is deleted. Visitors do not see it.
        </Banner>
      </>
    );
  }
  return (
    <>
      <TitleRow title={title}>
        <ExternalLinkButton href={createPlacePageUrl('', place.id)} label="View on the web" />
        <Button
          {...buttonProps}
          color="error"
          leftSection={<Icon path={mdiDeleteOutline} />}
          onClick={deletePlaces}
        >
          Delete
        </Button>
      </TitleRow>
      {place.isMissingFromExtract && (
        <Banner
          tone="warning"
          action={
            <Button {...buttonProps} onClick={keepPlaces}>
              Keep
            </Button>
          }
        >
          The latest map file no longer holds this place. Delete it if it has closed, or keep it.
        </Banner>
      )}
    </>
  );
}

export function EditorHeader({ place }: { place: EditablePlace | null }): ReactElement {
  return place ? <StoredPlaceHeader place={place} /> : <TitleRow title="New place" />;
}
