import { execFileSync } from 'node:child_process';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findFreePort } from '../../../dev/freePort';
import { renderDeployFile, startProgram } from './programs';

const MAIN_CONFIG = `
  daemon off;
  pid nginx.pid;
  error_log stderr notice;
  events {}
  http {
    client_body_temp_path temporary;
    proxy_temp_path temporary;
    fastcgi_temp_path temporary;
    scgi_temp_path temporary;
    uwsgi_temp_path temporary;
    include nginx/domivo.conf;
  }
`;

/** Starts deploy/nginx on loopback, with a new self-signed certificate. */
export async function startNginx(directory: string, serverUrls: string[]) {
  const certificatePath = path.join(directory, 'certificate.pem');
  const privateKeyPath = path.join(directory, 'key.pem');
  execFileSync(
    'openssl',
    [
      ...['req', '-x509', '-nodes', '-days', '1', '-subj', '/CN=domivo'],
      ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
      ...['-addext', 'subjectAltName=IP:127.0.0.1'],
      ...['-out', certificatePath, '-keyout', privateKeyPath],
    ],
    { stdio: 'pipe' },
  );
  const httpAddress = `127.0.0.1:${await findFreePort()}`;
  const httpsAddress = `127.0.0.1:${await findFreePort()}`;
  const renderConfig = (urls: string[]) =>
    renderDeployFile('nginx/domivo.conf', directory, {
      FIRST_SERVER_ADDRESS: new URL(urls[0]).host,
      SECOND_SERVER_ADDRESS: new URL(urls[1]).host,
      HTTP_ADDRESS: httpAddress,
      HTTPS_ADDRESS: httpsAddress,
      SERVER_NAME: '127.0.0.1',
      CERTIFICATE_PATH: certificatePath,
      PRIVATE_KEY_PATH: privateKeyPath,
    });
  await renderConfig(serverUrls);
  await writeFile(path.join(directory, 'nginx.conf'), MAIN_CONFIG);
  // The unprivileged worker process buffers request bodies below `directory`.
  await chmod(directory, 0o711);

  const program = startProgram('nginx', [
    '-p',
    directory,
    '-c',
    'nginx.conf',
    '-e',
    'stderr',
  ]);
  await program.waitForOutput(/start worker process \d/);
  return {
    httpUrl: `http://${httpAddress}`,
    httpsUrl: `https://${httpsAddress}`,
    certificate: await readFile(certificatePath),
    /** Reloads nginx, and resolves when only its new worker accepts connections. */
    async setServerUrls(urls: string[]) {
      await renderConfig(urls);
      await program.waitForNewOutput(/gracefully shutting down/, () =>
        program.sendSignal('SIGHUP'),
      );
    },
    stop: () => program.stop(),
  };
}
