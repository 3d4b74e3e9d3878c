import { MISSING_DETAILS, type GuideOverview } from '@lookabout/domain';
import { Box, Button, Group, Paper, SimpleGrid, Text, Title } from '@mantine/core';
import { mdiCheckDecagram } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Banner } from '@/components/Banner';
import { ExternalLinkButton } from '@/components/ExternalLinkButton';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { formatCount } from '@/services/format';
import { CategoryCounts } from './CategoryCounts';
import { DetailCoverage } from './DetailCoverage';

function PublishedCard({
  townName,
  placeCount,
}: {
  townName: string;
  placeCount: number;
}): ReactElement {
  return (
    <Paper p="xl">
      <Group gap="lg">
        <Box c="success" display="flex">
          <Icon path={mdiCheckDecagram} sizePx={48} />
        </Box>
        <Box flex="1 1 16rem" miw={0}>
          <Title order={2} fz="xl">
            {townName} is published
          </Title>
          <Text c="dimmed">
            {formatCount(placeCount, 'place')}. Visitors see what you save, in the app and on the
            web.
          </Text>
        </Box>
        <ExternalLinkButton href="/" label="Open the web guide" />
      </Group>
    </Paper>
  );
}

function BannerLink({ to, label }: { to: string; label: string }): ReactElement {
  return (
    <Button component={Link} to={to} variant="default">
      {label}
    </Button>
  );
}

export function GuideStatus({
  townName,
  overview,
}: {
  townName: string;
  overview: GuideOverview;
}): ReactElement | null {
  const { placeCounts, undeliveredMessageCount } = overview;
  // Until the first place exists, the setup checklist is the whole screen.
  if (placeCounts.published + placeCounts.deleted === 0) return null;

  return (
    <>
      <PublishedCard townName={townName} placeCount={placeCounts.published} />
      {undeliveredMessageCount > 0 && (
        <Banner tone="error" action={<BannerLink to="/feedback" label="Read feedback" />}>
          {formatCount(undeliveredMessageCount, 'message')} from visitors did not reach your
          mailbox.
        </Banner>
      )}
      {placeCounts.review > 0 && (
        <Banner tone="warning" action={<BannerLink to="/places?status=review" label="Review" />}>
          The latest map file no longer holds {formatCount(placeCounts.review, 'place')}.
        </Banner>
      )}
      <Section title="What visitors find">
        <SimpleGrid cols={{ base: 1, sm: MISSING_DETAILS.length }} spacing="xl">
          {MISSING_DETAILS.map((detail) => (
            <DetailCoverage key={detail} detail={detail} placeCounts={placeCounts} />
          ))}
        </SimpleGrid>
      </Section>
      <CategoryCounts />
    </>
  );
}
