import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { connectChangeSocket } from '../../../src/services/sync/changeSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function connectSocket(baseUrl = 'https://api.example') {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: () => socket.emit('disconnect', 'io client disconnect'),
  });
  (io as jest.Mock).mockReturnValue(socket);
  const onChange = jest.fn();
  const disconnect = connectChangeSocket(baseUrl, 'token', onChange);
  return { socket, onChange, disconnect };
}

test.each([
  ['refused', 'connect_error'],
  ['closed', 'disconnect'],
])('a socket that the server %s causes a pull and reconnects', (_, event) => {
  const { socket, onChange } = connectSocket();

  socket.emit(event);
  jest.runAllTimers();

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('a socket that the device closed does not reconnect', () => {
  const { socket, disconnect } = connectSocket();
  socket.emit('connect_error');

  disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

test('the path of the base URL is a prefix, not a namespace', () => {
  connectSocket('https://example.com/replydeck/');

  expect(io).toHaveBeenLastCalledWith(
    'https://example.com',
    expect.objectContaining({ path: '/replydeck/socket.io' }),
  );
});
