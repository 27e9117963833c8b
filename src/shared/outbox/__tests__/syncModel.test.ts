import fc from 'fast-check';

import {
  checkLostEntries,
  checkObservations,
  checkOutcome,
} from '@/shared/testing/simulation/checks';
import { KIND_MODELS } from '@/shared/testing/simulation/kinds';
import { ReferenceServer } from '@/shared/testing/simulation/referenceServer';
import { RESOLUTIONS, SimulatedMember } from '@/shared/testing/simulation/simulatedMember';
import { NETWORK_FAULTS } from '@/shared/testing/simulation/testDevice';

const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_MODEL_RUN_COUNT ?? 40);
/** Shrinking a failing sequence takes minutes. */
const SHRINKS_FAILURE = process.env.SYNC_MODEL_SHRINK === '1';
const TIMEOUT_MS = RUN_COUNT * 10_000;

const index = fc.nat(20);
const kind = fc.constantFrom(
  ...Object.entries(KIND_MODELS).flatMap(([name, { weight }]) => Array(weight).fill(name)),
);
const writeChoices = fc.tuple(kind, index, fc.integer({ min: 1, max: 900_00 }));
const stepCount = fc.integer({ min: 1, max: 16 });
const fault = fc.constantFrom('fullStorage', ...Object.keys(NETWORK_FAULTS));

/** Each of these changes the server's data without a request from either phone. */
const SERVER_CHANGES = {
  applyExternalWrite: (member, server, choices) =>
    server.applyExternalWrites(...member.generateWrites(...choices)),
  restoreBackup: (_, server, age) =>
    server.restoreCheckpoint(
      server
        .listCheckpoints()
        .slice(0, age + 1)
        .at(-1),
    ),
};
const backupAge = fc.oneof(fc.nat(3), fc.nat(8), fc.nat(60));
const serverChange = fc.oneof(
  fc.tuple(fc.constant('applyExternalWrite'), writeChoices),
  fc.tuple(fc.constant('restoreBackup'), backupAge),
);

/** The next `count` steps see a change of the server's data, which a restore then discards. */
async function advanceOnOtherTimeline(member, server, [name, argument], count) {
  const { checkpoint } = server;
  SERVER_CHANGES[name](member, server, argument);
  await member.device.advance(count);
  server.restoreCheckpoint(checkpoint);
}

/** Each command has a weight, arbitraries for its arguments, and its effect. */
const COMMANDS = {
  record: [20, [writeChoices], (member, _, choices) => member.record(...choices)],
  applyExternalWrite: [3, [writeChoices], SERVER_CHANGES.applyExternalWrite],
  resolve: [
    4,
    [fc.constantFrom(...RESOLUTIONS), index],
    (member, _, ...args) => member.resolve(...args),
  ],
  advance: [14, [stepCount], ({ device }, _, count) => device.advance(count)],
  advanceWithFault: [8, [stepCount, fault], ({ device }, _, ...args) => device.advance(...args)],
  advanceUntilIdle: [3, [], ({ device }) => device.advance()],
  poll: [4, [], ({ device }) => void device.ledger?.syncNow()],
  crash: [2, [], ({ device }) => device.crash()],
  corruptReplica: [0.75, [fc.nat(40)], ({ device }, _, page) => device.corruptReplica(page)],
  restoreBackup: [0.5, [backupAge], SERVER_CHANGES.restoreBackup],
  advanceOnOtherTimeline: [1, [serverChange, stepCount], advanceOnOtherTimeline],
  downloadOnOtherTimeline: [
    1,
    [stepCount, serverChange, stepCount],
    async (member, server, earlierStepCount, ...args) => {
      member.device.corruptReplica(0);
      await member.device.advance(earlierStepCount);
      await advanceOnOtherTimeline(member, server, ...args);
    },
  ],
  signIn: [6, [], (member) => member.signInIfSignedOut()],
  signOut: [0.25, [], ({ device }) => void device.session.signOut()],
  revokeSessions: [0.25, [], (_, server) => server.userIdsByToken.clear()],
  expireSubscription: [0.5, [], (_, server) => (server.isExpired = true)],
  renewSubscription: [2, [], (_, server) => (server.isExpired = false)],
  failFiveTimes: [
    1,
    [fc.constantFrom('serverError', 'serverErrorAfterCommit')],
    async (member, _, serverFault) => {
      for (let attempt = 0; attempt < 5; attempt += 1) {
        void member.device.ledger?.syncNow();
        await member.device.advance(Infinity, serverFault);
      }
      member.resolve('skip');
    },
  ],
};

const command = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, [weight, args]]) => ({
    weight: weight * 4,
    arbitrary: fc.tuple(fc.constant(name), fc.nat(1), ...args),
  })),
);

async function syncWithoutFaults(members) {
  for (const member of [...members, ...members]) {
    await member.device.advance();
    member.signInIfSignedOut();
    void member.device.ledger?.syncNow();
    await member.device.advance();
    member.readHistory();
    await member.device.advance();
  }
}

async function runCommands(commands) {
  const server = new ReferenceServer();
  const members = ['owner', 'recorder'].map((userId) => new SimulatedMember(server, userId));
  await syncWithoutFaults(members);

  for (const [name, memberIndex, ...args] of commands) {
    const [, , runCommand] = COMMANDS[name];
    await runCommand(members[memberIndex], server, ...args);
    await members[memberIndex].device.advance(0);
    members[memberIndex].readHistory();
    await members[memberIndex].device.advance(0);
  }
  // The first round may only discover that a session was revoked, or that a replica is corrupt.
  await syncWithoutFaults(members);
  await syncWithoutFaults(members);

  for (const member of members) {
    checkObservations(server, member);
    checkOutcome(server, member);
    checkLostEntries(server, member);
    await member.device.dispose();
  }
}

test(
  'under any faults on two devices, each write is applied once or listed as refused',
  async () => {
    const commands = fc.array(command, { maxLength: 250, size: 'max' });

    await fc.assert(fc.asyncProperty(commands, runCommands), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: !SHRINKS_FAILURE,
    });
  },
  TIMEOUT_MS,
);
