export default {
  region_too_many_tiles:
    'This area needs %{tiles} tiles at that zoom, and the limit is %{limit}. Choose a smaller area or less detail.',
  region_file_missing: 'The map file has not finished uploading. Attach it again.',
  region_file_too_large:
    'The map file is larger than the limit of %{limit} MB. Make it with a smaller area or fewer zoom levels.',
  region_file_not_pmtiles: 'This is not a PMTiles file.',
  region_file_mbtiles: 'This is an MBTiles file. Turn it into PMTiles with "pmtiles convert".',
  region_file_archive: 'This is a compressed archive. Unpack it and choose the PMTiles file in it.',
  region_file_version: 'This file is PMTiles version %{version}, and only version 3 can be read.',
  region_file_cut:
    'The file is cut short: it has %{bytes} bytes and needs at least %{expected}. Copy it again.',
  region_file_compression:
    'The file is compressed with Brotli or Zstandard. Make it with gzip or no compression.',
  region_file_tile_type: 'The tiles must be vector (MVT), PNG, JPEG or WebP.',
  region_file_empty: 'The file holds no tiles.',
  region_file_no_layers: 'The metadata of the file does not list its vector layers.',
  region_file_damaged: 'The file is damaged: its index cannot be read.',
};
