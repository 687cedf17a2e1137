import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FooterActions } from '@/ui/footer-actions';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StatTiles } from '@/ui/stat-tiles';
import type { ImportResult } from './import-requests';
import { RejectedRowsSection } from './rejected-rows-section';

interface ResultStepProps {
  result: ImportResult;
  onRestart: () => void;
}

export function ResultStep({ result, onRestart }: ResultStepProps): ReactNode {
  return (
    <Screen
      title="Import finished"
      backHref="/domains"
      footer={
        <FooterActions>
          <Button
            variant="primary"
            label="See your names"
            onPress={() => router.dismissTo('/domains')}
          />
        </FooterActions>
      }
    >
      <StatTiles
        tiles={[
          { label: 'added', value: formatCount(result.addedCount), color: 'success' },
          { label: 'updated', value: formatCount(result.updatedCount) },
          { label: 'unchanged', value: formatCount(result.unchangedCount) },
        ]}
      />
      {result.savedPriceCount > 0 && (
        <Notice
          message={`We saved the prices of ${formatCount(result.savedPriceCount, 'name')}. Nothing is for sale here until you list it.`}
        />
      )}
      <RejectedRowsSection
        rejections={result}
        description="Fix these and import the file again. No name is added twice."
      />
      <Section title="Next">
        <Card divided>
          <ListRow
            icon={ChartColumn}
            title="See Insights"
            subtitle="What your names cost, month by month"
            onPress={() => router.push('/insights')}
          />
          <ListRow
            icon={FileUp}
            title="Import another file"
            subtitle="One from each registrar or marketplace"
            onPress={onRestart}
          />
          <ListRow
            icon={CalendarDays}
            title="Add expiry dates to your calendar"
            onPress={() => router.push('/calendar-feed')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
