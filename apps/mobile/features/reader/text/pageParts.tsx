import type { Annotation } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Icon, Text, Touchable, type IconName } from '@/components/ui';
import type { Paper } from '../appearance/paper';
import { colorOf } from '../marks/colors';

// What the text view adds to a page's own blocks. It has the paper's colours, not the theme's.

const tileOn = ({ muted }: Paper): { backgroundColor: string } => ({
  backgroundColor: `${muted}1a`,
});

interface NoteCardProps {
  note: Annotation;
  paper: Paper;
  onPress: () => void;
}

export function NoteCard({ note, paper, onPress }: NoteCardProps): ReactNode {
  const { t } = useTranslation('textView');
  return (
    <Touchable
      aria-label={t('openNote', { text: note.text })}
      onPress={onPress}
      className="my-2 min-h-11 justify-center rounded-lg border-l-4 px-3 py-2"
      style={{ ...tileOn(paper), borderColor: colorOf({ ...note, kind: 'note' }) }}
    >
      <Text variant="label" weight="regular" numberOfLines={3} style={{ color: paper.ink }}>
        {note.text}
      </Text>
    </Touchable>
  );
}

interface PaperButtonProps {
  label: string;
  icon: IconName;
  paper: Paper;
  onPress: () => void;
}

export function PaperButton({ label, icon, paper, onPress }: PaperButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center justify-center gap-1.5 rounded-xl px-4"
      style={tileOn(paper)}
    >
      <Text variant="label" weight="semibold" style={{ color: paper.ink }}>
        {label}
      </Text>
      <Icon name={icon} size={18} color={paper.ink} />
    </Touchable>
  );
}

interface PageEndProps {
  label: string;
  paper: Paper;
  onShowPage?: () => void;
  onReadOn?: () => void;
}

export function PageEnd({ label, paper, onShowPage, onReadOn }: PageEndProps): ReactNode {
  const { t } = useTranslation('textView');
  return (
    <Box className="mt-6 gap-3">
      <Text variant="caption" className="text-center" style={{ color: paper.muted }}>
        {label}
      </Text>
      {onShowPage && (
        <PaperButton
          label={t('showPage')}
          icon="document-outline"
          paper={paper}
          onPress={onShowPage}
        />
      )}
      {onReadOn && (
        <PaperButton label={t('readOn')} icon="arrow-forward" paper={paper} onPress={onReadOn} />
      )}
    </Box>
  );
}
