import { paginateChapter } from '@/lib/pdf/paginate';

function createBlock(name, height, flow = {}) {
  return { height, render: () => name, ...flow };
}

/** Pages are 100 high. Returns `name@y` for each block. */
function paginateBlocks(blocks) {
  const chapter = { id: 'chapter', blocks, continuationTitle: createBlock('title', 10) };
  return paginateChapter(chapter, 100).map((page) =>
    page.map(({ block, y }) => `${block.render(new Map())}@${y}`),
  );
}

test('blocks that fit exactly share a page', () => {
  expect(paginateBlocks([createBlock('a', 50), createBlock('b', 40, { spaceBefore: 10 })])).toEqual(
    [['a@0', 'b@60']],
  );
});

test('a block that does not fit goes under the title of the next page', () => {
  expect(paginateBlocks([createBlock('a', 50), createBlock('b', 51)])).toEqual([
    ['a@0'],
    ['title@0', 'b@10'],
  ]);
});

test('a heading moves with the block that follows it', () => {
  const blocks = [
    createBlock('a', 80),
    createBlock('heading', 10, { keepWithNext: true }),
    createBlock('b', 20),
  ];
  expect(paginateBlocks(blocks)).toEqual([['a@0'], ['title@0', 'heading@10', 'b@20']]);
});

test('a table repeats its header on the next page', () => {
  const tableHeader = createBlock('header', 10, { keepWithNext: true });
  const rows = ['a', 'b'].map((name) => createBlock(name, 60, { tableHeader }));
  expect(paginateBlocks([tableHeader, ...rows])).toEqual([
    ['header@0', 'a@10'],
    ['title@0', 'header@10', 'b@20'],
  ]);
});
