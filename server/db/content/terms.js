/** The built-in terms. Operations publishes its own from the console. */

export const textEn = `These terms are the agreement between you and Sekka for delivering orders as a captain. Read them to the end. If anything is unclear, ask support.
# 1. Your work is your choice
You decide when to go online, which open area to work in and which offers to accept. Outside a shift, declining an offer costs you nothing, and you may work for others too.
# 2. Who can join
You must be 18 or older and hold a valid national ID. For a motorbike or a car you also need valid driving and vehicle licences. Your documents must be your own, and nobody else may work on your account. Before one expires we ask you to photograph the new one.
# 3. Your pay
Each offer shows what you will keep, after any commission, before you accept it. A returned order pays in full. An order cancelled while you are at the store pays a part, and one cancelled before you get there pays nothing. Fuel and the upkeep of your vehicle are yours to pay.
# 4. Cash
On some orders you pay the store and collect from the customer. What you paid is added to your wallet, and what you collected is taken from it, because that cash is in your hands. If your wallet goes below zero you owe that amount. Later earnings or a deposit settle it, and past the cash limit you get no order that would add to it.
# 5. Transfers
Every Sunday we transfer a positive balance, free, to the payout method that you set. You can ask for a next-day transfer for a fee that is shown first. If a transfer fails, the amount and its fee return to your wallet.
# 6. Shifts
A shift's card states its guaranteed minimum, its bonus and any conditions on attendance and on offers that you pass. The minimum is paid only for a shift that you work. You can cancel free of charge up to 12 hours before it starts. Without a check-in, neither the minimum nor the bonus is paid.
# 7. Safety and respect
Follow the traffic law, wear a helmet on two wheels, and stop before you use your phone. No order is worth an accident. Treat stores and customers with respect, do not open orders, and use a customer's number and address only for that delivery.
# 8. Your data
We use your location only while you are online, to send you the nearest orders and to follow a delivery. Sharing stops when you go offline. Your documents are seen only by you and the staff who review them. We record your plate, and your national ID number in a coded form that can be compared but not read. We compare these and your payout account with those of other accounts. A delivery's route is kept for 30 days and its photos for 90. We do not sell your data.
# 9. Suspension
We may suspend an account for fraud, for putting people in danger or for breaking these terms. You will see the reason and can answer it through support. Your wallet stays yours, and an order that you have in hand is paid.
# 10. Leaving
You can ask in Settings for your account to be deleted, and withdraw the request until it is done. Once no order or transfer is open and your balance is zero, we erase your name, number, documents, locations and chat. The record of money is kept without your name. The coded form of your ID number is erased too, unless your account is suspended at the time: then we keep it, so that we can recognise a new application.
# 11. Changes and disputes
When these terms change, the app shows you the new version and asks you to agree. Egyptian law governs them, and they take away none of the rights that it gives you. If we disagree, talk to support first and we will try to put it right.`;

export const textAr = `الشروط دي هي الاتفاق بينك وبين سِكّة عشان توصّل الطلبات ككابتن. اقراها للآخر، ولو فيه حاجة مش واضحة اسأل الدعم.
# 1. شغلك باختيارك
انت اللي بتحدد تبدأ الشغل إمتى، وتشتغل في أنهي منطقة مفتوحة، وتقبل أنهي طلب. رفض الطلب برّه الشيفت مش بيكلّفك حاجة، ومن حقك تشتغل مع غيرنا كمان.
# 2. مين يقدر يشترك
لازم يكون سنّك 18 سنة أو أكتر ومعاك بطاقة رقم قومي سارية. للموتوسيكل والعربية لازم كمان رخصة قيادة ورخصة مركبة ساريين. الأوراق لازم تكون بتاعتك، ومينفعش حد غيرك يشتغل بحسابك. وقبل ما أي ورقة تنتهي هنطلب منك تصوّر الجديدة.
# 3. فلوسك
كل طلب بيوريك هتكسب كام بعد أي عمولة، قبل ما تقبله. الطلب اللي بيرجع للمحل بيتحسب لك كامل. لو الطلب اتلغى وانت في المحل بتاخد جزء منه، ولو اتلغى قبل ما توصل مش بيتحسب. البنزين وصيانة مركبتك عليك.
# 4. الكاش
في طلبات بتدفع فيها للمحل وتحصّل من العميل. اللي دفعته بيتضاف لمحفظتك، واللي حصّلته بيتخصم منها لأن الكاش ده معاك. لو المحفظة نزلت تحت الصفر يبقى المبلغ ده عليك، وبيتسدّد من مكسبك الجاي أو بتوريد كاش. ولو وصلت لحد الكاش مش هيجيلك طلب يزوّد اللي عليك.
# 5. التحويلات
كل يوم حد بنحوّل لك رصيدك ببلاش على طريقة القبض اللي اخترتها. وتقدر تطلب تحويل تاني يوم برسوم بتشوفها الأول. لو التحويل فشل، المبلغ ورسومه بيرجعوا لمحفظتك.
# 6. الشيفتات
كارت الشيفت مكتوب فيه الحد الأدنى المضمون والبونص وأي شروط على الحضور والطلبات اللي بتفوّتها. الحد الأدنى بيتدفع بس على الشيفت اللي اشتغلته. تقدر تلغي ببلاش لحد 12 ساعة قبل ما يبدأ. من غير تسجيل حضور مفيش حد أدنى ولا بونص.
# 7. الأمان والاحترام
التزم بقانون المرور، والبس الخوذة على الموتوسيكل والعجلة، واقف قبل ما تمسك الموبايل. مفيش طلب يستاهل حادثة. عامل المحلات والعملاء باحترام، ومتفتحش الطلب، ومتستخدمش رقم العميل وعنوانه غير للتوصيلة دي.
# 8. بياناتك
بنستخدم موقعك وانت أونلاين بس، عشان نبعت لك أقرب طلبات ونتابع التوصيل. المشاركة بتقف أول ما تقفل. أوراقك محدش بيشوفها غيرك انت والموظفين اللي بيراجعوها. بنسجّل رقم لوحتك، ورقمك القومي بشكل مشفّر ينفع يتقارن بس ميتقريش، وبنقارنهم هم وحساب القبض بتاعك بباقي الحسابات. خط سير المشوار بيتحفظ 30 يوم وصوره 90 يوم. ومش بنبيع بياناتك.
# 9. إيقاف الحساب
ممكن نوقف الحساب بسبب غش، أو تعريض حد للخطر، أو مخالفة الشروط دي. هتشوف السبب وتقدر ترد عليه مع الدعم. محفظتك بتفضل بتاعتك، والطلب اللي معاك بيتحسب لك.
# 10. لو حبيت تمشي
تقدر تطلب مسح حسابك من الإعدادات، وترجع في طلبك طول ما لسه متنفّذش. لما ميبقاش فيه طلب أو تحويل مفتوح ورصيدك يبقى صفر، بنمسح اسمك ورقمك وأوراقك ومواقعك ومحادثاتك. سجل الفلوس بيفضل من غير اسمك. رقمك القومي المشفّر بيتمسح هو كمان، إلا لو حسابك موقوف وقتها: ساعتها بنحتفظ بيه عشان نعرفك لو قدّمت تاني.
# 11. التغيير والخلاف
لما الشروط تتغيّر، التطبيق بيوريك النسخة الجديدة ويطلب موافقتك. الشروط دي بيحكمها القانون المصري، ومش بتاخد منك أي حق هو مديهولك. ولو اختلفنا، كلّم الدعم الأول وهنحاول نحلّها.`;
