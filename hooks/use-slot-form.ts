import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { saveTitleEdit } from '@/services/schedule-api';
import { titleFieldsSchema, type TitleDetail } from '@/types/catalogue';
import { showNotice } from './notices';
import { useCheckedForm, type CheckedForm } from './use-checked-form';

export const NO_SLOT = 0;
const { airingTime, timezone, status } = titleFieldsSchema.shape;

const formSchema = z
  .object({
    status: status.unwrap(),
    airingDay: z.int(),
    // "1:30" is as good as "01:30".
    airingTime: z
      .string()
      .trim()
      .overwrite((time) => time.padStart(5, '0')),
    timezone: z.string().trim(),
  })
  .superRefine((values, context) => {
    if (values.airingDay === NO_SLOT) return;
    for (const [name, schema] of [
      ['airingTime', airingTime],
      ['timezone', timezone],
    ] as const) {
      const message = schema.safeParse(values[name]).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });
type SlotForm = z.infer<typeof formSchema>;

export function useSlotForm(title: TitleDetail): CheckedForm<SlotForm, SlotForm> {
  const queryClient = useQueryClient();
  const saved: SlotForm = {
    status: title.status,
    airingDay: title.airingDay ?? NO_SLOT,
    airingTime: title.airingTime ?? '',
    timezone: title.timezone ?? 'Asia/Tokyo',
  };
  return useCheckedForm(formSchema, saved, async ({ status: chosenStatus, ...chosen }) => {
    const slot = chosen.airingDay === NO_SLOT ? { airingDay: null, airingTime: null } : chosen;
    const hasMoved = Object.entries(slot).some(
      ([name, value]) => title[name as keyof typeof chosen] !== value,
    );
    // Imports leave alone whatever is sent, so a new slot must not also pin the status.
    const edited = await saveTitleEdit(title.id, {
      ...(hasMoved && slot),
      ...(chosenStatus !== title.status && { status: chosenStatus }),
    });
    queryClient.setQueryData(['title', title.id], edited);
    showNotice(`Saved the slot of ${title.name}.`);
  });
}
