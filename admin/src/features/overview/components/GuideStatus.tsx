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
            {formatCount(placeCount, 'place')}. What you save is on the web at once, and on phones
            after their next sync.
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
}): ReactElement {
  const { placeCounts, undeliveredMessageCount } = overview;
  if (placeCounts.published === 0) {
    return (
      <Banner tone="primary" action={<BannerLink to="/places" label="Go to places" />}>
        {townName} has no published places yet.
      </Banner>
    );
  }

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
          {formatCount(placeCounts.review, 'place')} disappeared from OpenStreetMap, and may have
          closed.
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
