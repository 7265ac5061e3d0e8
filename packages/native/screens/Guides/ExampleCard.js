import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { ProblemNotice } from '../../components/Notice';
import { PlayButton } from '../../components/PlayButton';
import { useTranslator } from '../../hooks/useTranslator';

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
          <Note>{note}</Note>
        </Column>
      </Row>
      {children}
      <ProblemNotice error={problem} />
    </Card>
  );
};
