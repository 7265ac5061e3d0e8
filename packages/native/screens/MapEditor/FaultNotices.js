import { nameFault, trimFor } from '@unocho/core/sections';
import { formatTime, sectionSpan } from '@unocho/core/songs';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';

/** Names an overlap, the selected section's first, and offers to end it. */
export const OverlapFooter = ({ overlaps, draft }) => {
  const t = useTranslator();
  const overlap =
    overlaps.find(({ first, second }) =>
      [first, second].includes(draft.selected),
    ) ?? overlaps[0];
  const trimmed = trimFor(draft.sections, overlap, draft.selected);
  const text = t('editor.overlap.text', {
    first: overlap.first.name,
    second: overlap.second.name,
    start: overlap.startCount,
    end: overlap.endCount,
  });
  const count = overlaps.length - 1;
  const sentences = [
    text,
    !trimmed && t('editor.overlap.noTrim'),
    count && t('editor.overlap.more', { count }),
  ];
  return (
    <>
      <Notice kind="danger" text={sentences.filter(Boolean).join(' ')} />
      <Row gap={8}>
        {trimmed && (
          <PillButton
            fills
            label={t('editor.overlap.trim', { name: trimmed.name })}
            onPress={() => draft.edit({ type: 'trim', trimmed })}
          />
        )}
        <PillButton fills isDisabled kind="outline" label={t('editor.save')} />
      </Row>
    </>
  );
};

export const NameNotice = ({ song, section, edit }) => {
  const t = useTranslator();
  return (
    <Notice
      kind="danger"
      text={t(`editor.misnamed.${nameFault(section.name)}`, {
        time: formatTime(sectionSpan(song, section).startMs),
      })}
      action={{
        label: t('editor.misnamed.show'),
        onPress: () => edit({ type: 'select', id: section.id }),
      }}
    />
  );
};
