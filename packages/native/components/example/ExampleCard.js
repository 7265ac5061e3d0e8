import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ProblemNotice } from '../Notice';
import { PlayButton } from '../PlayButton';

/** Something to hear, above something to see. */
export const ExampleCard = ({
  caption,
  note,
  isOn,
  problem,
  children,
  ...button
}) => {
  const t = useTranslator();
  return (
    <Card role="group" aria-label={caption}>
      <Row>
        <PlayButton
          isPlaying={isOn}
          label={t(isOn ? 'learn.example.pause' : 'learn.example.play', {
            caption,
          })}
          {...button}
        />
        <Column fills gap={0}>
          <AppText variant="strong">{caption}</AppText>
          <AppText variant="note" tone="note">
            {note}
          </AppText>
        </Column>
      </Row>
      {children}
      <ProblemNotice error={problem} />
    </Card>
  );
};
