import omitUnusedFont from '../../../plugins/omitUnusedFont';

const buildFontAsset = (name) => ({ name, type: 'ttf', files: [`/${name}.ttf`], scales: [1] });

test('leaves no Material Symbols file for Metro to copy', () => {
  const asset = omitUnusedFont(buildFontAsset('MaterialSymbols_400Regular'));

  expect(asset).toMatchObject({ files: [], scales: [] });
});

test.each(['Barlow_400Regular', 'Ionicons'])('keeps %s', (name) => {
  expect(omitUnusedFont(buildFontAsset(name))).toEqual(buildFontAsset(name));
});
