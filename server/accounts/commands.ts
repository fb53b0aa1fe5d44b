import type { Command } from 'commander';
import { toInstant } from '@/rules/time';
import type { CommandRunner } from '@/server/cli/command-runner';
import type { Db } from '@/server/db/schema';
import { RefusalError } from '@/types/refusal';
import type { UserRow } from './tables';

async function setRole(db: Db, email: string, role: UserRow['role']): Promise<void> {
  const user = await db
    .updateTable('users')
    .set({ role })
    .where('email', '=', email.trim().toLowerCase())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new RefusalError('not_found', `No account has the email ${email}. Sign up first.`);
  const proof = user.emailProvedAt === null ? 'address never proved by a magic link' : 'address proved';
  const outcome = role === 'staff' ? 'is now staff' : 'is no longer staff';
  console.log(`${user.username} <${user.email}> (joined ${toInstant(user.createdAt)}, ${proof}) ${outcome}.`);
}

export function accountCommands(program: Command, run: CommandRunner): void {
  program
    .command('grant-staff <email>')
    .description('let an account open the staff screens')
    .action((email: string) => run(({ db }) => setRole(db, email, 'staff')));
  program
    .command('revoke-staff <email>')
    .description('make a staff account an ordinary one')
    .action((email: string) => run(({ db }) => setRole(db, email, 'user')));
}
