import { fireEvent, screen } from '@testing-library/react-native';

import { respondWithSubscription } from '../../../test/billing';
import { buildPage, buildVehicle, NOW, VEHICLE_ID } from '../../../test/builders';
import {
  advanceTimers,
  createTestApp,
  fillField,
  openVehicleTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../test/renderApp';

const THREAD_ROUTE = `GET /v1/vehicles/${VEHICLE_ID}/ask-messages`;
const QUESTION_ROUTE = `POST /v1/vehicles/${VEHICLE_ID}/ask-messages`;
const QUESTION = 'Is it taxed?';
const REPLY_TEXT = 'It is taxed.';

function buildMessage(overrides = {}) {
  return {
    id: 'message-1',
    vehicleId: VEHICLE_ID,
    question: QUESTION,
    text: REPLY_TEXT,
    fieldsUsed: ['taxStatus', 'taxDue'],
    links: [],
    suggestions: [],
    isUrgent: false,
    createdAt: NOW,
    ...overrides,
  };
}

function acceptQuestions(api) {
  api.respond(QUESTION_ROUTE, ({ body }) => buildMessage({ id: body.id, question: body.text }));
}

async function renderAsk({ plan = 'plus', messages = [], nextCursor = null } = {}) {
  const app = createTestApp({ vehicles: [buildVehicle()] });
  app.services.httpAdapter = jest.fn(app.api.adapter);
  respondWithSubscription(app.api, { plan });
  app.api.respond(THREAD_ROUTE, { items: messages, nextCursor });
  acceptQuestions(app.api);
  await renderApp(app);
  await openVehicleTab('Ask');
  return app;
}

async function sendQuestion() {
  await fillField('Your question', QUESTION);
  await pressButton('Send');
}

it('shows the upgrade prompt on Basic', async () => {
  await renderAsk({ plan: 'basic' });

  expect(await screen.findByText(/^With Plus/)).toBeOnTheScreen();
});

it("names the data that a reply used in the user's words", async () => {
  await renderAsk();

  await pressButton('When is my MOT due?');

  expect(await screen.findByText('Data used: tax status, tax due date')).toBeOnTheScreen();
});

it("joins a date's day and month with a no-break space", async () => {
  await renderAsk({ messages: [buildMessage({ text: 'The tax is due on 1 Aug 2027.' })] });

  expect(await screen.findByText('1\u00A0Aug 2027', { normalizer: (text) => text })).toBeOnTheScreen();
});

it('shows the typing state, also after returning to the tab', async () => {
  const { api } = await renderAsk();
  api.leavePending(QUESTION_ROUTE);
  await sendQuestion();

  await pressControl('tab', 'Overview');
  await pressControl('tab', 'Ask');

  expect(await screen.findByRole('progressbar', { name: 'Writing a reply' })).toBeOnTheScreen();
});

it('times a question out after 30 seconds', async () => {
  const { services } = await renderAsk();

  await sendQuestion();
  await screen.findByText(REPLY_TEXT);

  expect(services.httpAdapter).toHaveBeenCalledWith(
    expect.objectContaining({ method: 'post', timeout: 30_000 }),
  );
});

it('retries an unanswered question under the same ID, after a restart', async () => {
  const app = await renderAsk();
  app.api.failWithNetworkError(QUESTION_ROUTE);
  await sendQuestion();
  await restartApp(app);
  await openVehicleTab('Ask');
  acceptQuestions(app.api);

  await pressButton('Send again');
  await screen.findByText(REPLY_TEXT);

  const [firstRequest, secondRequest] = app.api.getRequests(QUESTION_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

it('offers no suggestion that would replace an unanswered question', async () => {
  const { api } = await renderAsk({ messages: [buildMessage()] });
  await screen.findByRole('button', { name: 'When is my MOT due?' });
  api.failWithNetworkError(QUESTION_ROUTE);

  await sendQuestion();

  await screen.findByText('No reply yet');
  expect(screen.queryByRole('button', { name: 'When is my MOT due?' })).toBeNull();
});

it('disables the input offline', async () => {
  const app = await renderAsk();

  await setOnline(app, false);

  expect(screen.getByLabelText('Your question')).toBeDisabled();
});

it('adds a suggestion to the typed text while offline', async () => {
  const app = await renderAsk();
  await fillField('Your question', QUESTION);
  await setOnline(app, false);

  await pressButton('When is my MOT due?');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is it taxed? When is my MOT due?');
});

describe('when an older page fails to load', () => {
  async function scrollToOldestMessage() {
    fireEvent(screen.getByText(REPLY_TEXT), 'endReached');
    await advanceTimers(100);
  }

  async function failOlderPage() {
    const app = await renderAsk({ messages: [buildMessage()], nextCursor: 'older' });
    await screen.findByText(REPLY_TEXT);
    app.api.failWithNetworkError(THREAD_ROUTE);
    await scrollToOldestMessage();
    return app;
  }

  it('does not repeat the request by itself', async () => {
    const { api } = await failOlderPage();

    await scrollToOldestMessage();

    expect(api.getRequests(THREAD_ROUTE).map(({ params }) => params.cursor)).toEqual([null, 'older']);
  });

  it('loads the page on a retry', async () => {
    const { api } = await failOlderPage();
    api.respond(THREAD_ROUTE, buildPage([buildMessage({ id: 'message-0', text: 'It is red.' })]));

    await pressButton('Try again');

    expect(await screen.findByText('It is red.')).toBeOnTheScreen();
  });
});

it('explains why an overlong question cannot be sent', async () => {
  await renderAsk();

  await fillField('Your question', 'a'.repeat(501));

  expect(screen.getByText("That's 501 characters. Shorten it to 500.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('dials 999 from a safety reply', async () => {
  const links = [{ target: 'emergencyCall', label: 'Call 999' }];
  const { services } = await renderAsk({ messages: [buildMessage({ isUrgent: true, links })] });
  const openUrl = jest.spyOn(services.linkOpener, 'openUrl');

  await pressButton('Call 999');

  expect(openUrl).toHaveBeenCalledWith('tel:999');
});
