import { z } from 'zod';
import { memberSchema } from './accounts';
import { idSchema } from './common';
import { endpoint } from './endpoint';
import { clientEvent, serverEvent } from './socket-event';

/** For each side of a call. */
export const MAX_CANDIDATES = 100;
const MAX_SDP_LENGTH = 60_000;

const callKindSchema = z.enum(['voice', 'video']);
export type CallKind = z.infer<typeof callKindSchema>;

/** Not trimmed, because a description must end with its line break. */
const sdpSchema = z
  .string()
  .min(1)
  .max(MAX_SDP_LENGTH)
  .refine((sdp) => !sdp.includes('\0'), 'Remove the NUL character.');

const candidateSchema = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(64).nullish(),
  sdpMLineIndex: z.int().min(0).max(64).nullish(),
});
export type Candidate = z.infer<typeof candidateSchema>;

const callMediaSchema = z.object({ isMuted: z.boolean(), isCameraOn: z.boolean() });
export type CallMedia = z.infer<typeof callMediaSchema>;
export const VOICE_ONLY: CallMedia = { isMuted: false, isCameraOn: false };

/** All that one side has signalled so far. The callee has no `sdp` until they answer. */
const callSideSchema = z.object({
  sdp: z.string().nullable(),
  candidates: z.array(candidateSchema),
  media: callMediaSchema,
});
export type CallSide = z.infer<typeof callSideSchema>;

const inCall = z.object({ callId: idSchema });
const ringSchema = inCall.extend({ caller: memberSchema, kind: callKindSchema, sdp: z.string() });
export type Ring = z.infer<typeof ringSchema>;

const endReasonSchema = z.enum(['hungUp', 'declined', 'unanswered', 'dropped', 'answeredElsewhere']);
export type EndReason = z.infer<typeof endReasonSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

export const callEndpoints = {
  iceServers: endpoint({
    method: 'GET',
    path: '/calls/ice-servers',
    summary: "The operator's STUN and TURN servers",
    response: z.object({ iceServers: z.array(iceServerSchema) }),
  }),
};

export const offerCall = clientEvent({
  name: 'call:offer',
  rate: 'post',
  payload: z.object({ calleeId: idSchema, kind: callKindSchema, sdp: sdpSchema }),
  /** With `crossing`, the callee was already ringing the caller: that call is the one to answer. */
  reply: inCall.extend({ crossing: ringSchema.optional() }),
});
export const answerCall = clientEvent({
  name: 'call:answer',
  payload: inCall.extend({ sdp: sdpSchema }),
  reply: callSideSchema,
});
const iceSchema = inCall.extend({ candidate: candidateSchema });
export const sendCandidate = clientEvent({ name: 'call:ice', payload: iceSchema });
const mediaChangeSchema = inCall.extend({ media: callMediaSchema });
export const sendCallMedia = clientEvent({ name: 'call:media', payload: mediaChangeSchema });
/** Cancels, declines or hangs up, whichever applies. */
export const endCall = clientEvent({
  name: 'call:end',
  payload: inCall.extend({ hasFailed: z.boolean().optional() }),
});
/** For a new socket of a device that is in the call. Answers with the other side. */
export const rejoinCall = clientEvent({ name: 'call:rejoin', payload: inCall, reply: callSideSchema });
export const askForRing = clientEvent({
  name: 'call:ringing',
  payload: z.object({}),
  reply: z.object({ ring: ringSchema.optional() }),
});

export const callOffered = serverEvent('call:offer', ringSchema);
export const callAnswered = serverEvent('call:answer', inCall.extend({ sdp: z.string() }));
export const candidateArrived = serverEvent('call:ice', iceSchema);
export const callMediaChanged = serverEvent('call:media', mediaChangeSchema);
export const callEnded = serverEvent('call:end', inCall.extend({ reason: endReasonSchema }));
