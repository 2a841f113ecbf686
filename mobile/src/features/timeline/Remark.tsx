import { Txt } from '../../components/Txt';
import type { Ink } from '../../theme/theme';

interface RemarkProps {
  mark: string;
  tone: Ink;
  text: string;
}

/** A coloured word about a row of the timeline, and what lies behind it. */
export const Remark = ({ mark, tone, text }: RemarkProps) => (
  <Txt variant="caption" tone="second">
    <Txt variant="captionStrong" tone={tone}>
      {mark}
    </Txt>{' '}
    {text}
  </Txt>
);
