import { z } from 'zod';

export const serverAddressSchema = z.object({
  address: z
    .string()
    .trim()
    .regex(/^https?:\/\/[^\s/?#]+\/*$/i, 'Enter an address such as https://anime.example.com.')
    .transform((address) => address.replace(/\/+$/, '')),
});
