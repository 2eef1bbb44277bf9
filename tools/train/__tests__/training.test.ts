import {hashFeature} from '@porchlight/core/models/featureHashing';
import {scoreLinearModel, sumWeights} from '@porchlight/core/models/linearModel';
import {scoreTreeEnsemble} from '@porchlight/core/models/treeEnsemble';
import {trainTreeEnsemble} from '../gradientBoosting';
import {selectFrequentHashes} from '../hashedExamples';
import {trainLogisticRegression} from '../logisticRegression';
import {findThreshold, measureRates} from '../metrics';
import {trainNaiveBayes} from '../naiveBayes';
import {createRandom} from '../random';

describe('trainLogisticRegression', () => {
  const options = {
    bucketCount: 101,
    epochCount: 20,
    learningRate: 0.5,
    l2Penalty: 0,
    initialAccumulator: 0.01,
    seed: 1,
  };
  const examples = ['scam', 'news'].map(word => ({
    hashes: [hashFeature(word, 0), hashFeature('common', 0)],
    isPositive: word === 'scam',
  }));

  it('separates the classes after quantization', () => {
    const model = trainLogisticRegression(examples, options);

    expect(examples.map(({hashes}) => Math.sign(scoreLinearModel(model, hashes)))).toEqual([1, -1]);
  });

  it('gives the same model for the same seed', () => {
    expect(trainLogisticRegression(examples, options)).toEqual(
      trainLogisticRegression(examples, options),
    );
  });

  it('separates the classes further with a margin', () => {
    const [plainScore, marginScore] = [0, 2].map(margin =>
      scoreLinearModel(trainLogisticRegression(examples, {...options, margin}), examples[0].hashes),
    );

    expect(marginScore).toBeGreaterThan(plainScore);
  });

  it('leaves the weight of a rare feature at zero', () => {
    const model = trainLogisticRegression(examples, {...options, minExampleCount: 2});

    expect(sumWeights(model, [hashFeature('scam', 0)])).toBe(0);
  });
});

it('counts a hash once per example when it selects frequent hashes', () => {
  const examples = [
    [1, 1, 2],
    [2, 3],
  ].map(hashes => ({hashes, isPositive: true}));

  expect(selectFrequentHashes(examples, 2).map(hashes => Array.from(hashes))).toEqual([[2], [2]]);
});

it('gives naive Bayes weights the sign of the class in which a feature is more frequent', () => {
  const examples = [
    {hashes: [1, 3], isPositive: true},
    {hashes: [2, 3], isPositive: false, weight: 5},
  ];

  const model = trainNaiveBayes(examples, {bucketCount: 7, minExampleCount: 1, smoothingCount: 1});

  expect([1, 2, 3].map(hash => Math.sign(sumWeights(model, [hash])))).toEqual([1, -1, 0]);
});

describe('trainTreeEnsemble', () => {
  const options = {
    treeCount: 30,
    depth: 3,
    learningRate: 0.3,
    l2Penalty: 1,
    minLeafHessian: 1,
    sampleRate: 1,
    seed: 1,
  };
  const random = createRandom(1);
  const examples = Array.from({length: 1000}, () => {
    const features = [random(), random()];
    return {features, isPositive: features[0] > 0.4 !== features[1] > 0.6, weight: 1};
  });

  it('learns an interaction that no linear model can', () => {
    const trees = trainTreeEnsemble(examples, {...options, directions: [0, 0]});

    const errors = examples.filter(
      ({features, isPositive}) => scoreTreeEnsemble(trees, features) > 0 !== isPositive,
    );

    expect(errors.length).toBeLessThan(30);
  });

  it('never lowers the score as an increasing feature grows', () => {
    const trees = trainTreeEnsemble(examples, {...options, directions: [1, 0]});

    const scores = [0, 0.2, 0.4, 0.6, 0.8, 1].map(value => scoreTreeEnsemble(trees, [value, 0.9]));

    expect(scores).toEqual([...scores].sort((first, second) => first - second));
  });
});

it('finds the threshold that allows the given share of false positives', () => {
  const negatives = Array.from({length: 100}, (_, score) => ({score, isPositive: false}));
  const examples = [...negatives, {score: 97.5, isPositive: true}, {score: 97, isPositive: true}];

  expect(measureRates(examples, findThreshold(examples, 0.02))).toEqual({
    recall: 0.5,
    falsePositiveRate: 0.02,
  });
});
