import { identifyPorts } from './identifyPorts';
import { getNavigationPolicy, isServerHost, parseWebLink } from './links';

function createSocket(port, commandLine, fields = {}) {
  return { address: '0.0.0.0', port, uid: 1000, inode: port, pid: 7, commandLine, ...fields };
}

function createContainer(image, mappings, fields = {}) {
  const ports = mappings.map(([hostPort, containerPort]) => ({
    hostAddress: '0.0.0.0',
    hostPort,
    containerPort,
    protocol: 'tcp',
  }));
  return { name: 'lab', image, command: '', state: 'running', ports, ...fields };
}

describe('identifyPorts', () => {
  test.each([
    ['/env/bin/python3.12 /env/bin/jupyter-lab --no-browser', 'jupyter'],
    ['python -m jupyterlab', 'jupyter'],
    ['/env/bin/python3.12 /env/bin/tensorboard --logdir logs', 'tensorboard'],
    ['/env/bin/python3.12 -m uvicorn --workers 1 mlflow.server.fastapi_app:app', 'mlflow'],
    ['/env/bin/python -u /env/lib/site-packages/ray/dashboard/dashboard.py --host=::', 'ray'],
    ['/env/bin/python3.12 /env/bin/streamlit run app.py', 'streamlit'],
    ['/env/bin/node /env/share/code-server/out/node/entry', 'codeServer'],
    ['python3 -u -m http.server 9000', 'http'],
    ['nginx: master process /usr/sbin/nginx', 'http'],
    ['python train.py --report_to tensorboard', null],
    ['python -m ipykernel_launcher -f /home/ml/.local/share/jupyter/runtime/kernel-1.json', null],
    ['/env/lib/tensorboard_data_server/bin/server --logdir=logs', null],
  ])('identifies "%s" as %s', (command, expectedKind) => {
    expect(identifyPorts([createSocket(9000, command)], [])[0].kind).toBe(expectedKind);
  });

  test('leaves the other listeners of a service process unidentified', () => {
    const sockets = [8502, 29_500, 41_000].map((port) => createSocket(port, 'streamlit run a.py'));
    expect(identifyPorts(sockets, []).map(({ kind }) => kind)).toEqual(['streamlit', null, null]);
  });

  test('prefers the port that the command line names', () => {
    const sockets = [7000, 9000].map((port) => createSocket(port, 'tensorboard --port=9000'));
    expect(identifyPorts(sockets, []).map(({ kind }) => kind)).toEqual([null, 'tensorboard']);
  });

  test('lists a port that is bound on IPv4 and IPv6 once', () => {
    const sockets = [createSocket(9000, 'a'), createSocket(9000, 'a', { address: '::' })];
    expect(identifyPorts(sockets, [])).toMatchObject([{ host: '127.0.0.1' }]);
  });

  test('connects to the bound address of an IPv6 listener', () => {
    expect(identifyPorts([createSocket(9000, 'a', { address: '::' })], [])[0].host).toBe('::1');
  });

  test.each([
    [7860, 'gradio'],
    [7869, 'gradio'],
    [7870, null],
    [29_500, null],
  ])('sets the probe of port %i to %s', (port, expectedKind) => {
    expect(identifyPorts([createSocket(port, 'python app.py')], [])[0].probeKind).toBe(
      expectedKind,
    );
  });

  test('does not probe a default port that a distributed job holds', () => {
    const socket = createSocket(8888, 'python /env/bin/torchrun --master_port 8888 train.py');
    expect(identifyPorts([socket], [])[0].probeKind).toBeNull();
  });

  test('identifies only the service port of a container', () => {
    const container = createContainer('quay.io/jupyter/pytorch-notebook', [
      [10_000, 8888],
      [29_500, 29_500],
    ]);
    expect(identifyPorts([createSocket(10_000, 'docker-proxy')], [container])).toMatchObject([
      { port: 10_000, kind: 'jupyter', container: 'lab' },
      { port: 29_500, kind: null, probeKind: null, container: 'lab' },
    ]);
  });

  test('probes a container port that is a default port', () => {
    const container = createContainer('pytorch/pytorch', [[22_312, 6006]]);
    expect(identifyPorts([], [container])[0].probeKind).toBe('tensorboard');
  });

  test('ignores a stopped container', () => {
    const container = createContainer('nginx', [[8000, 80]], { state: 'exited' });
    expect(identifyPorts([], [container])).toEqual([]);
  });
});

describe('links', () => {
  test('keeps the path, query and fragment', () => {
    expect(parseWebLink('http://[::]:8888/lab/tree?token=a%20b#cell')).toEqual({
      host: '::',
      port: 8888,
      path: '/lab/tree?token=a%20b#cell',
      isSecure: false,
    });
  });

  test('uses the default port of the scheme', () => {
    expect(parseWebLink('https://localhost/')?.port).toBe(443);
  });

  test.each(['file:///etc/passwd', 'javascript:alert(1)', 'tensorside://a', 'http://a:70000/'])(
    'rejects %s',
    (text) => expect(parseWebLink(text)).toBeNull(),
  );

  test.each([
    ['localhost', true],
    ['0.0.0.0', true],
    ['::', true],
    ['gpu.example', true],
    ['gpu', true],
    ['gpu.other.example', false],
    ['127.0.0.1.example', false],
    ['10', false],
  ])('treats %s as the server: %s', (host, expected) => {
    expect(isServerHost(host, ['GPU.example', '10.0.4.11'])).toBe(expected);
  });

  test.each([
    ['http://127.0.0.1:2100/lab', true, 'allow'],
    ['blob:http://127.0.0.1:2100/1', true, 'allow'],
    ['http://127.0.0.1:21001/', true, 'ask'],
    ['http://127.0.0.1:2100@example.com/', true, 'ask'],
    ['tensorside://server/1', true, 'block'],
    ['intent://scan', false, 'block'],
    ['http://127.0.0.1:21001/', false, 'block'],
    ['https://example.com/embed', false, 'allow'],
  ])('decides %s with isTopFrame=%s as %s', (url, isTopFrame, expected) => {
    expect(getNavigationPolicy(url, 'http://127.0.0.1:2100', isTopFrame)).toBe(expected);
  });
});
