import { pickFields, upsertRows } from '../rows';
import { releasePhotos, retainPhotos } from './photoReferenceRepository';

const SHOP_FIELDS = [
  'id',
  'ownerId',
  'name',
  'phone',
  'email',
  'address',
  'taxNumber',
  'taxLabel',
  'accentColor',
  'currency',
  'taxRatePct',
  'validityDays',
  'terms',
  'createdAt',
  'updatedAt',
];

/** Each account's database holds one shop. */
export const findShop = async sql => {
  const [row] = await sql.execute(
    `SELECT shops.*, file_name, width, height
     FROM shops LEFT JOIN photos ON photos.id = logo_photo_id`,
  );
  if (!row) {
    return null;
  }
  const { logoPhotoId, fileName, width, height } = row;
  return {
    ...pickFields(row, SHOP_FIELDS),
    logo: logoPhotoId && { id: logoPhotoId, fileName, width, height },
  };
};

export const saveShop = async (sql, shop, { isRemote = false } = {}) => {
  const previousLogo = (await findShop(sql))?.logo;
  await retainPhotos(sql, shop.logo ? [shop.logo] : [], { isRemote });
  await upsertRows(sql, 'shops', [
    { ...pickFields(shop, SHOP_FIELDS), logoPhotoId: shop.logo?.id ?? null },
  ]);
  await releasePhotos(sql, previousLogo ? [previousLogo.id] : [], { isRemote });
};
