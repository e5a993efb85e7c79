/** @jest-environment node */
import fc from 'fast-check';
import type { TestUser } from '../../../dev/devApi';
import type { Scope, Template } from '../../../src/domain/records';
import {
  addCategory,
  deleteCategory,
  renameCategory,
  reorderCategories,
} from '../../../src/store/library/categoryThunks';
import {
  deleteTemplate,
  saveTemplate,
  setFavorite,
} from '../../../src/store/library/templateThunks';
import { preferencesChanged } from '../../../src/store/settings/settingsSlice';
import { setUpServer } from '../../support/testServer';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 8);
const STEP_COUNT = 90;
const CATEGORY_NAMES = ['Orders', 'orders', 'Billing', 'Returns', 'Other'];
const CLOCK_SKEWS_MS = [0, -3_600_000, -50, 50, 3_600_000];

const server = setUpServer();

interface Client {
  user: TestUser;
  device: Awaited<ReturnType<typeof server.startDevice>>;
  clockSkewMs: number;
  /** The template in the editor, as it was when the editor opened. */
  openTemplate?: Template;
}

/** Every text is unique, so the history tells where each one has to end up. */
class TextHistory {
  readonly authors = new Map<string, string>();
  /** The texts that a user had on screen while replacing or deleting them. */
  readonly seenTexts = new Set<string>();

  createText(author: TestUser) {
    const text = `Text ${this.authors.size}`;
    this.authors.set(text, author.id);
    return text;
  }
}

interface StepContext extends Client {
  client: Client;
  history: TextHistory;
  scope: Scope;
  pickItem<Item>(items: Item[]): Item;
}

async function pickTemplate({ device, scope, pickItem }: StepContext) {
  const templates = await device.listTemplates();
  // A conflicted copy stays untouched, so that its text can be counted.
  return pickItem<Template | undefined>(
    templates.filter(
      template => template.scope === scope && template.title === 'Title',
    ),
  );
}

async function pickCategory({ device, scope, pickItem }: StepContext) {
  return pickItem([...(await device.listCategories(scope)), undefined]);
}

async function writeText(context: StepContext, original?: Template) {
  const { device, history, user } = context;
  const scope = original?.scope ?? context.scope;
  const category = await pickCategory({ ...context, scope });
  const body = history.createText(user);
  const draft = { scope, title: 'Title', body, shortcut: '' };
  const { ok } = await device.dispatch(
    saveTemplate(
      { ...draft, categoryId: category?.id ?? null, source: 'manual' },
      original,
    ),
  );
  if (!ok) {
    history.authors.set(body, 'nobody');
  } else if (original) {
    history.seenTexts.add(original.body);
  }
}

const STEPS = {
  createTemplate: context => writeText(context),
  editTemplate: async context =>
    writeText(context, await pickTemplate(context)),
  async openEditor(context) {
    context.client.openTemplate = await pickTemplate(context);
  },
  saveEditor: context => writeText(context, context.openTemplate),
  async deleteTemplate(context) {
    const template = await pickTemplate(context);
    if (
      template &&
      (await context.device.dispatch(deleteTemplate(template))).ok
    ) {
      context.history.seenTexts.add(template.body);
    }
  },
  async toggleFavorite(context) {
    const template = await pickTemplate(context);
    if (template) {
      const { id, isFavorite } = template;
      await context.device.dispatch(setFavorite(id, !isFavorite));
    }
  },
  async addCategory(context) {
    const { device, scope, pickItem } = context;
    const parentId = (await pickCategory(context))?.id ?? null;
    const name = pickItem(CATEGORY_NAMES);
    await device.dispatch(addCategory({ scope, parentId, name }));
  },
  async renameCategory(context) {
    const category = await pickCategory(context);
    if (category) {
      const name = context.pickItem(CATEGORY_NAMES);
      await context.device.dispatch(renameCategory(category, name));
    }
  },
  async deleteCategory(context) {
    const category = await pickCategory(context);
    if (category) {
      await context.device.dispatch(deleteCategory(category));
    }
  },
  async reorderCategories({ device, scope }) {
    const categories = await device.listCategories(scope);
    const roots = categories.filter(({ level }) => level === 1);
    await device.dispatch(reorderCategories(roots.reverse()));
  },
  changeTone: ({ device, pickItem }) =>
    device.dispatch(
      preferencesChanged({ tone: pickItem(['formal', 'concise'] as const) }),
    ),
  changeRole: ({ user, pickItem }) =>
    server.devApi.setRole(
      user,
      pickItem(['manager', 'manager', 'member'] as const),
    ),
  skewClock({ client, pickItem }) {
    client.clockSkewMs = pickItem(CLOCK_SKEWS_MS);
  },
  goOffline: ({ device }) => device.goOffline(),
  loseResponses: ({ device }) => device.proxy.dropPushResponses(),
  restart: ({ device }) => device.restart(),
  sync({ device }) {
    device.proxy.interceptor = null;
    return device.sync();
  },
} satisfies Record<string, (context: StepContext) => unknown>;

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...(Object.keys(STEPS) as (keyof typeof STEPS)[]),
    ...Array(4).fill('editTemplate'),
    ...Array(4).fill('sync'),
    'addCategory',
  ),
  clientIndex: fc.nat(2),
  scope: fc.constantFrom<Scope>('company', 'company', 'personal'),
  choice: fc.nat(1000),
});

async function readLibrary(device: Client['device']) {
  return {
    templates: await device.listTemplates(),
    personal: await device.listCategories('personal'),
    company: await device.listCategories('company'),
    preferences: device.state.settings.preferences,
  };
}

function expectRulesToHold(library: Awaited<ReturnType<typeof readLibrary>>) {
  for (const scope of ['personal', 'company'] as const) {
    const categories = library[scope];
    const paths = categories.map(({ path }) => path.join('\n').toLowerCase());
    expect(new Set(paths).size).toBe(paths.length);
    expect(categories.filter(({ level }) => level > 3)).toEqual([]);
    for (const template of library.templates) {
      if (template.scope === scope && template.categoryId) {
        expect(categories.map(({ id }) => id)).toContain(template.categoryId);
      }
    }
  }
}

function expectNoTextLost(
  history: TextHistory,
  templatesByUser: Map<string, Template[]>,
) {
  const owners = new Map<string, { body: string; ownerId: string | null }>();
  for (const [userId, templates] of templatesByUser) {
    for (const { id, body, scope } of templates) {
      owners.set(id, { body, ownerId: scope === 'personal' ? userId : null });
    }
  }
  for (const [text, authorId] of history.authors) {
    const holders = [...owners.values()].filter(({ body }) => body === text);
    const isRequired = authorId !== 'nobody' && !history.seenTexts.has(text);
    expect({ text, count: holders.length }).toEqual({
      text,
      count: isRequired ? 1 : Math.min(holders.length, 1),
    });
    holders.forEach(({ ownerId }) =>
      expect([null, authorId]).toContain(ownerId),
    );
  }
}

test('three devices converge, and no unseen text is lost or duplicated', async () => {
  const getRealTime = Date.now;
  let clockSkewMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + clockSkewMs);

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
    async steps => {
      const { manager, member } = await server.devApi.createCompany();
      await server.devApi.setRole(member, 'manager');
      const clients: Client[] = [];
      for (const user of [manager, manager, member]) {
        const device = await server.startDevice(user);
        clients.push({ user, device, clockSkewMs: 0 });
      }

      const history = new TextHistory();
      for (const { name, clientIndex, scope, choice } of steps) {
        const client = clients[clientIndex];
        const pickItem = <Item>(items: Item[]) => items[choice % items.length];
        clockSkewMs = client.clockSkewMs;
        await STEPS[name as keyof typeof STEPS]({
          ...client,
          client,
          history,
          scope,
          pickItem,
        });
      }

      for (const { device } of [...clients, ...clients]) {
        device.proxy.interceptor = null;
        await device.sync();
      }
      const templatesByUser = new Map<string, Template[]>();
      for (const { user, device } of clients) {
        const newDevice = await server.startDevice(user);
        const expectedLibrary = await readLibrary(newDevice);
        expect(await readLibrary(device)).toEqual(expectedLibrary);
        expect(device.state.sync.pendingCount).toBe(0);
        expectRulesToHold(expectedLibrary);
        templatesByUser.set(user.id, expectedLibrary.templates);
        device.store.stop();
      }
      expectNoTextLost(history, templatesByUser);
    },
  );
  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}, 600_000);
