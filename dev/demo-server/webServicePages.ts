const STYLE = `body{margin:0;font:14px system-ui,sans-serif;color:#212121;background:#fff}
header{padding:12px 16px;font-size:17px;border-bottom:1px solid #ddd}header small{float:right;line-height:22px}
nav{padding:8px 16px;color:#555;border-bottom:1px solid #ddd;white-space:pre;overflow:hidden}
section{margin:14px 16px}h2{font-size:14px;margin:0 0 6px}
pre{margin:0;padding:8px;font-size:12px;overflow:auto}.input{background:#f5f5f5;border:1px solid #e0e0e0}
aside{flex:0 0 220px;padding:14px 16px;border-right:1px solid #ddd}main{flex:1;display:flex;flex-wrap:wrap}main section{width:380px}
.prompt{font:12px monospace;color:#307fc1}svg{width:100%;border:1px solid #e0e0e0}`;

/** The preview's iframe hides downloads from the app, so the link reports itself. */
function createDownloadLink(href: string, label: string): string {
  return `<section><a href="${href}" download onclick="if (parent !== self) { event.preventDefault(); parent.postMessage({ downloadUrl: this.href }, '*'); }">${label}</a></section>`;
}

function createPage(title: string, body: string): string {
  return `<!doctype html><meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title><style>${STYLE}</style>${body}`;
}

/** `getValue` maps training progress to a height, both from 0 to 1. */
function createChart(getValue: (progress: number) => number, color: string): string {
  const points = Array.from({ length: 101 }, (_, index) => {
    const noise = 0.015 * Math.sin(index * 1.9) * Math.sin(index * 0.7);
    return `${index * 3},${(115 - 110 * (getValue(index / 100) + noise)).toFixed(1)}`;
  });
  return `<svg viewBox="0 0 300 120"><path d="M0 30H300M0 60H300M0 90H300" stroke="#eee"/><polyline points="${points.join(' ')}" fill="none" stroke="${color}" stroke-width="1.5"/></svg>`;
}

const getLoss = (progress: number) => 0.12 + 0.85 * Math.exp(-5 * progress);

export function createJupyterPage(): string {
  const cells = [
    ['import torch\ntorch.cuda.get_device_name(0)', "<pre>'NVIDIA H100 80GB HBM3'</pre>"],
    ['metrics = pd.read_csv("runs/metrics.csv")\nmetrics.loss.min()', '<pre>1.821</pre>'],
    ['metrics.plot(x="step", y="loss")', createChart(getLoss, '#1f77b4')],
  ].map(
    ([input, output], index) =>
      `<section><div class="prompt">[${index + 1}]:</div><pre class="input">${input}</pre>${output}</section>`,
  );
  return createPage(
    'JupyterLab',
    `<header><b style="color:#e46e2e">jupyter</b> analysis.ipynb<small>Simulated</small></header><nav>File   Edit   View   Run   Kernel   Settings</nav>${cells.join('')}${createDownloadLink('/files/runs/metrics.csv', 'Download metrics.csv')}`,
  );
}

export function createTensorBoardPage(): string {
  const charts = Object.entries({
    'train/loss': getLoss,
    'eval/accuracy': (progress: number) => 1 - getLoss(progress / 2),
    'train/learning_rate': (progress: number) =>
      Math.min(progress * 15, 0.5 + 0.45 * Math.cos(2.6 * progress)),
  }).map(
    ([name, getValue]) => `<section><h2>${name}</h2>${createChart(getValue, '#f57c00')}</section>`,
  );
  return createPage(
    'TensorBoard',
    `<header style="background:#f57c00">TensorBoard<small>Simulated</small></header><nav>TIME SERIES   SCALARS   HPARAMS</nav><div style="display:flex"><aside><h2>Runs</h2>sft-7b${createDownloadLink('/data/scalars.csv', 'Download CSV')}</aside><main>${charts.join('')}</main></div>`,
  );
}
