import BrandingScreen from './branding/BrandingScreen';
import PriceListItemScreen from './priceList/PriceListItemScreen';
import PriceListScreen from './priceList/PriceListScreen';
import RateHistoryScreen from './rates/RateHistoryScreen';
import RatesScreen from './rates/RatesScreen';
import ShopProfileScreen from './shop/ShopProfileScreen';

export default {
  ShopProfile: ShopProfileScreen,
  Rates: RatesScreen,
  RateHistory: RateHistoryScreen,
  PriceList: PriceListScreen,
  PriceListItem: PriceListItemScreen,
  Branding: BrandingScreen,
};
