import { SftpHandles } from './SftpHandles';
import { SftpRequestSender } from './SftpRequestSender';

test('reports a full disk when the server has no free blocks', async () => {
  const sftp = {
    open: (_path, _flags, _attributes, callback) => callback(null, Buffer.of(1)),
    write: (...parameters) => parameters.at(-1)(Object.assign(new Error('Failure'), { code: 4 })),
    ext_openssh_statvfs: (_path, callback) =>
      callback(null, { f_frsize: 4096, f_blocks: 1e6, f_bavail: 0, f_files: 10, f_favail: 5 }),
  };
  const sender = new SftpRequestSender(1000, () => {});
  const handle = await new SftpHandles(sftp, sender).openFile('/data/a', 'wx');
  await expect(handle.write(0, new Uint8Array(1))).rejects.toMatchObject({ code: 'diskFull' });
  sender.close(new Error('Test ended'));
});
