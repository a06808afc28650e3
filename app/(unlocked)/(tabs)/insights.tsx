import { useState } from 'react';

import { DisclaimerFooter } from '@/components/insights/DisclaimerFooter';
import { FoodsView } from '@/components/insights/foods/FoodsView';
import { InsightsLinks } from '@/components/insights/InsightsLinks';
import { DEFAULT_RANGE_DAY_COUNT } from '@/components/insights/RangeSelector';
import { TrendsView } from '@/components/insights/trends/TrendsView';
import { ViewSelector, type InsightsView } from '@/components/insights/ViewSelector';
import { TabHeader } from '@/components/navigation/TabHeader';
import { TabScreen, TabScrollView } from '@/components/navigation/TabScreen';

export default function InsightsRoute() {
  const [view, setView] = useState<InsightsView>('foods');
  const [dayCount, setDayCount] = useState(DEFAULT_RANGE_DAY_COUNT);
  return (
    <TabScreen>
      <TabScrollView>
        <TabHeader title="Insights">
          <ViewSelector view={view} onChange={setView} />
        </TabHeader>
        {view === 'foods' ? (
          <FoodsView dayCount={dayCount} onDayCountChange={setDayCount} />
        ) : (
          <>
            <TrendsView dayCount={dayCount} onDayCountChange={setDayCount} />
            <InsightsLinks />
          </>
        )}
      </TabScrollView>
      <DisclaimerFooter />
    </TabScreen>
  );
}
