import type { ReactElement } from 'react';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { GuideStatus, SetupChecklist, useOverview } from '@/features/overview';
import { useTown } from '@/features/town';

export function OverviewScreen(): ReactElement {
  const townQuery = useTown();
  const overviewQuery = useOverview();

  return (
    <Screen title="Overview">
      <QueryState query={townQuery}>
        {(town) => (
          <>
            <SetupChecklist town={town} />
            {town && (
              <QueryState query={overviewQuery}>
                {(overview) => <GuideStatus townName={town.name} overview={overview} />}
              </QueryState>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
