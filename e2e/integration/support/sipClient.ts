import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Writes the configuration of a baresip that sends H.264 and a tone, and
 * returns its directory. A typed digit is sent as DTMF.
 */
export async function writeBaresipConfig(
  parentDirectory: string,
  listenAddress: string,
  account: string,
) {
  const directory = await mkdtemp(path.join(parentDirectory, 'baresip-'));
  const settings = [
    `sip_listen ${listenAddress}`,
    `net_interface ${listenAddress.split(':')[0]}`,
    'audio_player aubridge,speaker',
    'audio_source ausine,440',
    'ausrc_srate 48000',
    'ausrc_channels 2',
    'audio_alert aubridge,alert',
    'video_source fakevideo,nil',
    'video_display fakevideo,nil',
    'video_size 320x240',
    'video_fps 10',
    'module_path /usr/lib/baresip/modules',
    ...['stdio', 'g711', 'aubridge', 'ausine', 'avcodec', 'fakevideo'].map(
      name => `module ${name}.so`,
    ),
    'module_tmp account.so',
    'module_app menu.so',
  ];
  await writeFile(path.join(directory, 'config'), `${settings.join('\n')}\n`);
  await writeFile(path.join(directory, 'accounts'), `${account}\n`);
  return directory;
}
