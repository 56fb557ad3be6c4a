/**
 * A Metro asset plugin that keeps the 1 MB Material Symbols font file out of the app. expo-router
 * imports it on Android, and loads it only for the `md` icons of NativeTabs, which Evenrail does not
 * use. Metro copies one file per entry of `scales`.
 */
module.exports = function omitUnusedFont(asset) {
  return asset.name.startsWith('MaterialSymbols_') ? { ...asset, files: [], scales: [] } : asset;
};
