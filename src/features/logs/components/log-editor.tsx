import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { GameCard } from '@/components/commons/game-card';
import { Button } from '@/components/ui/button';
import { ChipGroup, type ChipOption } from '@/components/ui/chips';
import { ErrorText, Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { CheckRow } from '@/components/ui/rows';
import { Footer, ScrollBody } from '@/components/ui/scrolling';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH, MAX_SEAT_LENGTH, type LogStatus } from '@/entities';
import { getOptionalErrorMessage } from '@/lib/error-messages';

import { ManualGameFields } from './manual-game-fields';
import { PhotosField } from './photos-field';
import { StarRatingField } from './star-rating-field';
import type { LogEditorState } from '../hooks/use-log-editor';

const STATUS_OPTIONS: ChipOption<LogStatus>[] = [
  { value: 'attended', label: 'Attended' },
  { value: 'going', label: 'Going' },
];

interface LogEditorProps {
  editor: LogEditorState;
  /** Social fields, which only a catalogue game has. */
  children?: ReactNode;
  onSaved(logId: string): void;
}

export function LogEditor({ editor, children, onSaved }: LogEditorProps) {
  const { providerGame, gameForm, logForm } = editor;
  const { values, setValue } = logForm;
  // Repeated above the Save button, because the field itself may be scrolled out of view.
  const fieldError = gameForm.firstFieldError ?? logForm.firstFieldError;
  return (
    <>
      <ScrollBody>
        {providerGame ? (
          <GameCard game={providerGame} />
        ) : (
          <ManualGameFields form={gameForm} onChangeDate={editor.setGameDate} />
        )}
        <Field label="Status" error={logForm.fieldErrors.status}>
          <ChipGroup
            label="Status"
            options={STATUS_OPTIONS}
            value={values.status}
            onChange={(status) => setValue('status', status)}
          />
        </Field>
        <StarRatingField rating={values.rating} onChange={(rating) => setValue('rating', rating)} />
        <TextField
          label="Seat"
          placeholder="Section, row, seat"
          limit={MAX_SEAT_LENGTH}
          {...logForm.bindField('seat')}
        />
        <TextField
          label="Note"
          placeholder="What do you want to remember?"
          multiline
          // On iOS, the parent scrolls a multiline input above the keyboard only if the input itself cannot scroll.
          scrollEnabled={false}
          className="min-h-28"
          limit={MAX_NOTE_LENGTH}
          {...logForm.bindField('note')}
        />
        <CheckRow
          leading={<Icon as={Sparkles} color="warning" />}
          title="Special moment"
          subtitle="Puts this game on your accolade shelf."
          isChecked={values.isSpecial}
          onPress={() => setValue('isSpecial', !values.isSpecial)}
        />
        <PhotosField form={logForm} />
        {children}
      </ScrollBody>
      <Footer>
        <ErrorText message={fieldError ?? getOptionalErrorMessage(logForm.submitError)} />
        <Button label="Save" isLoading={logForm.isSubmitting} onPress={() => editor.saveLog(onSaved)} />
      </Footer>
    </>
  );
}
