import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { useRefresh } from '../../components/useRefresh';
import { InCenter } from '../../data/cache/InCenter';
import { useYard } from '../../data/cache/useYard';
import { LogList } from '../../features/reports/log/LogList';
import { TypeFilter } from '../../features/reports/log/TypeFilter';
import { ReportControls } from '../../features/reports/ReportControls';
import { ShareCsvButton } from '../../features/reports/ShareCsvButton';
import { useEventLog } from '../../features/reports/useReport';
import {
  paramsOf,
  rangeOf,
  useReportChoice,
  type ChoiceChange,
} from '../../features/reports/useReportChoice';
import type { ScreenProps } from '../../routes';

/** Every event of a range of days, newest first. What it is narrowed to is in its address. */
export const EventLogScreen = ({ navigation, route }: ScreenProps<'EventLog'>) => {
  const { api } = useYard();
  const choice = useReportChoice(route.params);
  const { center, type, problem } = choice;
  const range = { ...rangeOf(choice), type };
  const log = useEventLog(range);
  const refresh = useRefresh(log.refetch);
  const choose = (change: ChoiceChange) =>
    navigation.replaceParams(paramsOf({ ...choice, ...change }));

  return (
    <Screen
      wide
      title="Event log"
      subtitle={center.name}
      scroll={false}
      actions={
        <>
          {refresh.button}
          <ShareCsvButton fetchCsv={() => api.eventLogCsv(range)} />
        </>
      }
    >
      <InCenter centerId={center.id}>
        <LogList
          log={log}
          refreshControl={refresh.pull}
          onShowAll={type ? () => choose({ type: undefined }) : undefined}
        >
          <ReportControls choice={choice} onChoose={choose}>
            <TypeFilter value={type} onChange={(key) => choose({ type: key })} />
          </ReportControls>
          {problem && (
            <Banner title={problem} message={`Showing this week in ${center.name} instead.`} />
          )}
        </LogList>
      </InCenter>
    </Screen>
  );
};
