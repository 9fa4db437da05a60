import fastify from 'fastify';
import { PanelPeer } from '../../../dev/fakes/calls/PanelPeer';

/** A WHEP endpoint that plays the visitor clip for every stream name. */
export async function startWhepServer() {
  const peers: PanelPeer[] = [];
  const server = fastify();
  server.addContentTypeParser(
    'application/sdp',
    { parseAs: 'string' },
    async (_request, sdp) => sdp,
  );
  server.post('/:stream/whep', async ({ body }, reply) => {
    const peer = new PanelPeer('127.0.0.1');
    reply.code(201).header('location', `/sessions/${peers.push(peer) - 1}`);
    return peer.createPreviewAnswer(body);
  });
  server.delete('/sessions/:index', ({ params }) =>
    peers[params.index].close(),
  );
  server.addHook('onClose', () => Promise.all(peers.map(peer => peer.close())));
  await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}
