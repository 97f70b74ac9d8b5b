const loadModel = async ({ modelUrl, wasmDirectoryUrl }) => {
  const liteRt = await import('@litertjs/core');
  // loadLiteRt throws when the page has already loaded the runtime.
  await (liteRt.getGlobalLiteRtPromise() ??
    liteRt.loadLiteRt(wasmDirectoryUrl));
  const model = await liteRt.loadAndCompile(modelUrl, { accelerator: 'wasm' });
  return { model, Tensor: liteRt.Tensor };
};

/** Runs the app's TFLite file on LiteRT.js, which loads on the first `run`. */
export const createBrowserSegmentationModel = ({
  modelUrl,
  wasmDirectoryUrl,
}) => {
  let modelPromise = null;

  const getModel = () => {
    modelPromise ??= loadModel({ modelUrl, wasmDirectoryUrl }).catch(error => {
      modelPromise = null;
      throw error;
    });
    return modelPromise;
  };

  const run = async input => {
    const { model, Tensor } = await getModel();
    const [{ shape }] = model.getInputDetails();
    const inputTensor = new Tensor(input, Array.from(shape));
    let outputTensor;
    try {
      [outputTensor] = await model.run([inputTensor]);
      return new Float32Array(await outputTensor.data());
    } finally {
      inputTensor.delete();
      outputTensor?.delete();
    }
  };

  return { run };
};
