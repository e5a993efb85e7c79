import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { connectChangeSocket } from '../../../src/services/sync/changeSocket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function connectRefusedSocket(baseUrl = 'https://api.example') {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  (io as jest.Mock).mockReturnValue(socket);
  const onChange = jest.fn();
  const disconnect = connectChangeSocket(baseUrl, 'token', onChange);
  socket.emit('connect_error', new Error('service_unavailable'));
  return { socket, onChange, disconnect };
}

test('a refused connection causes a pull and is tried again', () => {
  const { socket, onChange } = connectRefusedSocket();

  jest.runAllTimers();

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('disconnecting cancels the retry', () => {
  const { socket, disconnect } = connectRefusedSocket();

  disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

test('the path of the base URL is a prefix, not a namespace', () => {
  connectRefusedSocket('https://example.com/replydeck/');

  expect(io).toHaveBeenLastCalledWith(
    'https://example.com',
    expect.objectContaining({ path: '/replydeck/socket.io' }),
  );
});
