import { format } from 'date-fns/format';
import { z } from 'zod';
import { dateAt } from '@/rules/time';
import { saveReleaseEdit } from '@/services/schedule-api';
import { audioSchema, idSchema, instantSchema } from '@/types/common';
import { releaseEditSchema, releaseNoteSchema } from '@/types/schedule';
import { useCheckedForm, type CheckedForm } from './use-checked-form';

const standingSchema = releaseEditSchema.shape.standing.unwrap();

/** The release to edit, as the staff page's address carries it. */
export const editedReleaseSchema = z.object({
  titleId: idSchema,
  titleName: z.string(),
  episodes: z.string().transform((list) => list.split(',').map(Number)),
  audio: audioSchema,
  airsAt: instantSchema,
  standing: standingSchema,
  note: z.string().default(''),
});
export type EditedRelease = z.infer<typeof editedReleaseSchema>;

const formSchema = z.object({
  standing: standingSchema,
  date: z.iso.date('Use a date such as 2027-02-12.'),
  time: z.string().regex(/^[0-2]?\d:[0-5]\d$/, 'Use a time such as 17:30.'),
  note: releaseNoteSchema,
});
type ReleaseForm = z.infer<typeof formSchema>;

export function useReleaseForm(
  release: EditedRelease,
  onSaved: () => void,
): CheckedForm<ReleaseForm, ReleaseForm> {
  const { titleId, episodes, audio } = release;
  const local = new Date(release.airsAt);
  const saved = {
    standing: release.standing,
    date: format(local, 'yyyy-MM-dd'),
    time: format(local, 'HH:mm'),
    note: release.note,
  };
  return useCheckedForm(formSchema, saved, async ({ standing, date, time, note }) => {
    const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
    const airsAt = dateAt(date, hours, minutes).toISOString();
    for (const episode of episodes)
      await saveReleaseEdit(titleId, { episode, audio, airsAt, standing, note: note || null });
    onSaved();
  });
}
