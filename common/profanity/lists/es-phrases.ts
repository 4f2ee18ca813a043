import { anyOf } from '../notation';

import type { PhraseList } from './types';

const SCORN =
	anyOf(`{maldit,put,suci,asqueros,estupid,jodid,cochin,desgraciad,condenad,mugros,tremend,reverend}{o,a,os,as}
	pinche{,s} miserable{,s}`);
const SCORN_AFTER =
	anyOf(`{asqueros,estupid,desgraciad,mentiros,maldit,inmund,malparid,mugros,apestos,chismos,envidios,traicioner,arrastrad,rastrer,barat}{o,a,os,as}
	traidor{,a,es,as} infeliz infiel hipocrita{,s} sinverguenza{,s} robamaridos`);
const YOU_ARE = anyOf('eres sos sois seas seais pareces');
const IS = `${YOU_ARE}|${anyOf('es son era eran soy ser')}`;
const ONE = anyOf('un una unos unas');
const THAT = anyOf('ese esa esos esas este esta estos estas aquel');
const CROWD = anyOf('pedazo cacho panda bola banda manga sarta pandilla atajo hatajo par monton');
const CHILD = anyOf('hijo hija hijos hijas');
const KIN =
	anyOf(`jef{e,a} ex {suegr,cuñad,vecin,herman,prim,caser,compañer}{o,a} nuera yerno amante
	madrastra marido`);

// Words with an innocent sense that is never said of a person.
const INSULT = anyOf(`capull{o,a,os} mamon{,es} subnormal{,es} mongolic{o,a,os,as} gonorrea{,s}
	guarr{a,as} golfa{,s} furcia{,s} forr{o,a,os} mariquita{,s} mariposon{,es} machorra{,s} mayate{,s}
	puton`);
const SHE_ANIMAL = anyOf('perra{,s} zorra{,s} zorrita{,s} ramera{,s}');
const PEOPLE = anyOf(`{negr,mor,indi,gitan,judi,chin,panchit,gring,chol,nac,retrasad}{o,a,os,as}
	tortillera{,s} travesti{,s} bolita{,s} mojados`);
const MEMBER = anyOf('polla pollas pija picha pito rabo pichula riata');

export const ES_PHRASES: PhraseList = {
	insults: [
		// Name-calling
		`${SCORN} [${INSULT}|${SHE_ANIMAL}|${PEOPLE}|bastard{o,a,os,as}]`,
		`[${INSULT}|${SHE_ANIMAL}|bastard{o,a,os,as}] ${SCORN_AFTER}`,
		`[${PEOPLE}] {asqueros,inmund,mugros}{o,a,os,as}`,
		`[${SHE_ANIMAL}] sin corazon|verguenza|alma|escrupulos|sentimientos`,
		`[${SHE_ANIMAL}] del demonio|infierno|diablo`,
		`esa|esas|eres|sos una? [zorrita{,s}|ramera{,s}|trola|turra|maraca]`,
		`ese|vaya|menudo [puton]`,

		`${YOU_ARE} tod{o,a,os,as}? ${ONE}|tan|muy|bien? gran? [${INSULT}|${SHE_ANIMAL}|bastard{o,a,os}|retrasad{o,a,os}|tortillera]`,
		`${IS} tod{o,a,os,as}? ${ONE}|tan|bien autentic{o,a}|complet{o,a}|gran? [${INSULT}|zorra|zorras]`,
		`${IS} todas? una|unas [perra|perras] .|y|conmigo|con|desalmada`,
		`${IS} un|unos [bastardo|bastardos|retrasado|retrasados]`,
		`${THAT}|vaya|que|menud{o,a,os,as} [subnormal{,es}|mamon{,es}|guarra{,s}|golfa{,s}|furcia{,s}|zorra{,s}|capullo{,s}|bastardo{,s}|mongolico{,s}|mariposon|machorra{,s}]`,
		`ese|este|esos|mucha|mucho|par [gonorrea|gonorreas]`,
		`${CROWD} de [${INSULT}|${SHE_ANIMAL}|retrasad{o,a,os}|bastardos|tortilleras]`,
		`el|la|los|las muy [${INSULT}|${SHE_ANIMAL}|bastardo]`,
		`el|la [${INSULT}|zorra|bastardo] de mi|tu|su ${KIN}`,
		`la [perra] de mi|tu|su jefa|ex|suegra|cuñada|amante|nuera|madrastra`,
		`esa [perra] que? me|nos|le|se quito|robo|arruino|destruyo|engaño|traiciono|mintio|metio|acosto|acuesta|las|cree|odia|despidio`,
		`esa [perra] pague|destruyo|arruino|merece`,
		`callate|muerete|pudrete|largate|jodete|vete|callense .? [${INSULT}|${SHE_ANIMAL}|retrasad{o,a}]`,
		`${CHILD} de la|una? gran|grandisima|mala? [perra|zorra|chucha|tiznada|guayaba]`,
		`[perra] vida|suerte`,
		`fuera|echen|malditos|largo a? todos|todas? los|las|esos|esas? [moros|panchitos|tortilleras|mariquitas|bolitas]`,
		`[subnormales]`,
		`. [subnormal|capullo|mamon|zorra|guarra] .`,
		// The body
		`{chupa,come,mama,toca,sopla,agarra}{,me,r,rme,s}|{chupe,coma,mame}{me,n,nme}|suda|sudan|pela|pelan la|el|mi|una [${MEMBER}]`,
		`mi|tu [polla|pija|picha|pichula]`,
		`hasta|es|eres|meto|metio|meter|meterte la [polla|pija]`,
		`y|ni|que una? [polla|pollas] .|en|haces|quieres|dices`,
		`estoy|estamos|esta|estan|tiene{,s,n}|teneis|tenes|. ya? hasta los|las [huevos|pelotas|bolas|webos|ovarios|tetas]`,
		`las|los [pelotas|bolas|huevos] llenas|llenos .|de|con`,
		`sale{,n}|salga de los|las [huevos|pelotas]`,
		`me|te|se|la|lo|ya [jodi]`,
		`me|te|se la|lo|las|los [folle|follen|folles]`,
		`me|te|se [folle|follen] .|a`,
		`chupa{,r,s,n,me}|mama{r,s,n} [polla{,s}|pija{,s}|bicho]`,
		`cara|cabeza de [polla|pija|picha|orto|chimba|monda]`,
		`tu|su [panocha|crica|orto]`,
		`una|un [wea] .|de|que|asi`,
		`esta|esa|la|que|puta|pura|misma [wea]`,

		`{toc,romp,hinch}{a,as,ar,an,e,es,en,er,ando,iendo,arme,erme,ame,ate,andome}|toques|toquen|chupame|comeme los|las [pelotas|bolas]`,
		`tocar{,me}|toca{s,n,me,te,ndo,ndome}|toques|toquen|chupame|comeme los [huevos]`,
		`chupa|importa un [huevo]`,
		`la|re [concha|chucha|cono|cajeta|reconcha] de tu|su|la puta? madre|hermana|vieja|lora|abuela`,
		`[concha|chucha|cono|conche|reconcha] de|e? tu|su madre|mare`,
		`que|donde|quien|como [cono|chucha] .|haces|quieres|pasa|te|les|es|estas|dices`,
		`el|del [orto] .|y|a|de|con|que|todos`,
		`tus|buenas|ricas|tremendas|vaya [tetas]`,
		`enseña{,me}|muestra{,me}|manda{,me} las [tetas]`,
		`el|tu [chocho|chumino] .|de|y`,
		`[chupala|chupenla|mamala|mamalo|chupalo|mamarla|chuparla] .|todos|tu|vos`,
		`me la [pela|pelas|pelan|suda|chupas|chupan|mamas]`,
		`te la? voy|quiero a? [coger] .|duro|rico|toda`,
		// Oaths
		`no [mames|mamen] .|wey|guey|we|con|que|ya|cabron|dios`,
		`puras|esas|estas|tus|que|son|pinches|decir|sus|digas|digan [mamadas]`,
		`deja{,te,r}|dejen{,se}|hart{o,a} de [mamadas]`,
		`es|que|vaya|hazme|hizo una? [mamada]`,
		`vale|valen|valio|valiendo|vales [madre|madres] .|lo|tu|su|si|todo|que|la|el|sus|tus|esta|este`,
		`estoy|tiene|tienen|tienes|estamos ya? hasta la [madre]`,
		`{partir,romper}{le,les,te,me} la|tu|su [madre]`,
		`te|le|les|me voy|va|van|vamos? a? {part,romp}{o,e,ir,er,an,io,ieron} la|tu|su [madre]`,

		`vete|andate|vayanse a la [chucha|goma|cresta|monda]`,
		`que|mala|menuda|puta [hostia|hostias|ostia|ostias] .|de|haces|pasa|quieres|es|te|me`,
		`[hostia|ostia|hostias|ostias] .? puta|tio|joder`,
		`meto|meter|meterle|pego|pegar|pegarle|soltar|calzo una|dos [hostia|hostias|ostia|ostias]`,
		`inflar|inflo|moler|matar|mato|liarme|lio a [hostias|ostias]`,
		`{hacer,haciendo}{me,te,se}|hazte|hacete|hago|haces|hace una|la? [paja|pajas] .|y|con`,
		`.|los|las|unos|unas|esos|esas|estos|estas|mis|tus|sus|de|que|y|con|por|son|dos|tres|puros|puras|tantos|malditos|ustedes [pinches]`,
		`la [zorra] que|con me|se|le|nos|la`,
		`el|los|al [bastardo|bastardos] que`,
		`es|eres una [perra] que me|nos? humilla|odia|grita|insulta|maltrata|miente|engaña|robo`,
		`muera|pudra|pague|odio|castiga a? esa [perra]`,
		`. [hostia] . que|ya|otra|no|estoy`,
		`. [forro|forra] .`,
		`chupa{,me}|hasta|como|vale el [pico] .`,
		`la|su|una [polla|pija] pequeña|grande|dura|enorme|chica`,
	],
	innocent: [
		`me|te|le|lo|se|nos|les|de|como [pinche|pinches] .|el|la|los|las|un|una|con|en|de|otra|mas|tanto|bien|y|para|por|cada|hoy|a|yo|sin|insulina|tantas|muchas|dos|tres|nadie|ayer|mal`,
		`[pinche|pinches] el|la|los|las|un|una|en|otra|mas|tanto|bien|a|al|sin`,
		`[pinche|pinches] de cocina`,
		`viene|venia|nacio|colocad{o,a}|sentad{o,a} de [culo]`,
		`[capullo|capullos] de|en rosa{,s}|flor{,es}|seda|mariposa|vida`,
		`[capullo|capullos] que? no? se? abr{e,a,en,an,io}|florec{e,en,io}|florezca{,n}|aun|apenas`,
		`[forro|forros] de|para|polar`,
		`decid{,le}|diganle|digan|dile a esa|aquella [zorra]`,
		`[zorras] pequeñas|tienen`,
		`[verga|vergas] mayor|seca`,
		`[putto|putta]`,
		`se|lo|le [reputa]`,

		`. [marica|verga|cagan|sarasa] esta|tiene|necesita|is|has|was|needs`,
		`tengo|tiene|diagnostico es una [gonorrea]`,
		`[pinches] of|and|the|my|her|his|me|when`,
	],
};
