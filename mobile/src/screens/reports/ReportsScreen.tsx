import { dayAndClockText } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRefresh } from '../../components/useRefresh';
import { useYard } from '../../data/cache/useYard';
import { ReportCards } from '../../features/reports/ReportCards';
import { ReportControls } from '../../features/reports/ReportControls';
import { ShareCsvButton } from '../../features/reports/ShareCsvButton';
import { useReport } from '../../features/reports/useReport';
import {
  paramsOf,
  rangeOf,
  useReportChoice,
  type ChoiceChange,
} from '../../features/reports/useReportChoice';
import type { ScreenProps } from '../../routes';

/** A center's figures for a range of days, both of which are in the screen's address. */
export const ReportsScreen = ({ navigation, route }: ScreenProps<'Reports'>) => {
  const choice = useReportChoice(route.params);
  const { center, carrier, problem } = choice;
  const { api } = useYard();
  const range = rangeOf(choice);
  const { data: report, error, refetch } = useReport({ ...range, late_stage: choice.stage });
  const refresh = useRefresh(refetch);
  const choose = (change: ChoiceChange) =>
    navigation.replaceParams(paramsOf({ ...choice, ...change }));
  const openLog = (type?: string) =>
    navigation.navigate('EventLog', paramsOf({ ...choice, stage: undefined, type }));

  return (
    <Screen
      // A carrier's review starts from the top.
      key={carrier}
      wide
      title="Reports"
      subtitle={center.name}
      refreshControl={refresh.pull}
      actions={
        <>
          <Button
            label="Log"
            aria-label="Event log"
            variant="bare"
            size="small"
            onPress={() => openLog()}
          />
          {refresh.button}
          <ShareCsvButton fetchCsv={() => api.reportCsv(range)} />
        </>
      }
    >
      <ReportControls choice={choice} onChoose={choose} />
      {problem && (
        <Banner title={problem} message={`Showing this week in ${center.name} instead.`} />
      )}
      {report && error && (
        <Banner
          tone="bad"
          title={error.message}
          message={`These figures are from ${dayAndClockText(report.as_of, center.timezone)}.`}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {report ? (
        <ReportCards
          key={Object.values(range).join()}
          report={report}
          choice={choice}
          onChoose={choose}
          onOpenLog={openLog}
        />
      ) : error ? (
        <Failure title="The report could not be loaded" error={error} onRetry={refetch} />
      ) : (
        <Skeleton rows={3} height={160} />
      )}
    </Screen>
  );
};
