import type { WordList } from './types';

const NOUN = '{o,a,os,as}';
const SMALL_OR_BIG = '{it,ill,az,ot,isim}{o,a,os,as}';
const ON = '{on,ona,ones,onas}';
const PRONOUN = '{me,te,se,lo,la,le,nos,os,los,las,les}';
// Split by vowel, since -gar verbs take a u before e.
const AR_A = `{o,a,as,amos,ais,an,ar,ad,ando,ado,ada,ados,adas,ao,aos,aste,asteis,aron,aba,abas,aban,abamos,are,aras,ara,aremos,aran,aria,arias,arian}`;
const AR_E = '{e,es,emos,eis,en,ense,ese}';

export const ES_WORDS: WordList = {
	vulgar: [
		// Everywhere
		`put${NOUN} put${SMALL_OR_BIG} put${ON} put{x,xs,ada,adas,iza,izas,erio,eria,erias,iclub,anga}
		put{er,añer,ic}${NOUN} pute${AR_A} pute{en,es} pute{ar,ando,en}${PRONOUN} {re,recontra,requete}put{a,o,as,os,isima}
		emput${AR_A} emputecid${NOUN} puta{madre,mare}
		{hijo,hija,hijos,hijas}{,de,e}puta{,s} {hijue,jue,hijoe,ijue,hije,hide,jo,triplehijue}put{a,as,o,ica}
		hijaputez hijoputez mierd{a,as,ero,era,eros,eras,on,ecilla,aseca} mierd${SMALL_OR_BIG}
		mierdos${NOUN} {come,traga,pica}mierda{,s} enmierd${AR_A}
		jod{er,o,e,es,emos,eis,en,ed,a,as,amos,ais,an,iendo,iste,io,imos,ieron,ia,ias,ian,iera,ieran}
		jod{ere,era,eras,eran,eria,ete,anse,ase,eos,idamente,edera,edor,edora,ienda,on,ona,ones}
		jodid${NOUN} jodidisim${NOUN} jod{er,iendo}${PRONOUN}
		coñ{o,os,azo,azos,aza,oemadre,odemadre,oetumadre} recoño
		cabr${ON} cabron{ada,adas,azo,azos,cete,cetes,cito,cita,cillo,sisimo,cisimo} encabron${AR_A}
		cul{o,os,azo,azos,ote,ona,onas} {lame,chupa,besa,rompe,tonto,tontol,cara,huele}culo{,s}
		cag${AR_A} cagu${AR_E} cag${ON} cag{ar,ando}${PRONOUN} cag{ate,adero,alera,arruta,adita,azo}
		cojon{,es,azos,era,ero} cojonud${NOUN} {a,des}cojon${AR_A} acojonante{,s} tocacojones
		pendej${NOUN} pendej${SMALL_OR_BIG} pendej{ada,adas,ez,ete,on,ear,eando,x,e} apendejad${NOUN}
		caraj{o,os} verg{a,as,azo,azos,ota,uiza,udo,uero} {vale,care,mama,chupa,come}verga{,s}
		{malparid,malnacid,malcogid,malfollad}${NOUN} malpari{o,os} pajer${NOUN} pajiller${NOUN}
		puñet{a,as} puñeter${NOUN} piruja{,s} encul{ar,ado,ada,ados} porculer${NOUN} hij{ue,ode,ade}perra{,s} zorr{on,ones,ona,upia,erio} tetona{,s} tetotas`,
		// Spain
		`gilipoll{as,a,ez,eces,on} agilipollad${NOUN} gilipuertas {sopla,chupa,come,calienta}pollas
		foll{ar,o,a,as,amos,an,ando,ado,ada,ados,adas,aste,aron,aba,aban,aria,ador,adora,ame}
		foll{ar,ando}${PRONOUN} mamon{azo,azos,ada,adas,a,as,cete} toca{pelotas,huevos} pichafloja
		hostiazo{,s} ahostiar pollon cipoton chupa{mela,mla} mamamela`,
		// Mexico and Central America
		`ching${AR_A} chingu${AR_E} ching${ON} ching{ar,ando}${PRONOUN} rechingad${NOUN}
		ching{adera,aderas,adazo,adazos,azo,azos,ate,atumadre,adamadre,uesumadre,uenasumadre}
		pinche pinchi{,s} culer${NOUN} ojete{,s} ojetada{,s} jot{o,os,ito,itos,olon,eria}
		madrazos valeverguista chingaquedito valemadr{e,es,ista,ismo} nomames cerote{,s} carepicha{,s}`,
		// The Caribbean
		`mama{guevo,huevo,guebo,webo,wevo,bicho,pinga,guevazo}{,s} {come,care}pinga{,s} pinga{,s}
		{,re}sing{ao,aos,ado,ada,ados} resingar {hue,gue,we}lebicho{,s} caremonda careculo
		mamañema{,s} comemojon cundango{,s} singatumadre coñoe{,sumadre} mamaculo{,s}`,
		// South America
		`{pelotud,bolud,cojud,conchud,pijud}${NOUN} {pelotud,bolud,cojud}{ez,eces,azo,ito,ita}
		{huev,guev,we,wev,web,hue,gueb}${ON} {huev,guev}{ada,adas,onada,onadas} a{we,hue,huevo}na{o,os,do,da}
		culi{ao,aos,ado,ada,ados,adas,a,ar,ando} cule{ao,aos,ado,ada,ados,ar,ando} qli{ao,aos,a}
		{concha,conche,chucha,reconcha}{tu,su,detu,desu}{madre,mare} csmr ctmr ctmre
		sorete{,s} poronga{,s} garch{ar,ando,ado,a,o} chupapija{,s} {pirob,garbimb}${NOUN} carechimba
		pichula{,s} saco{wea,weas,huea,hueas} {wea,huea}s huea chuchamadre malparidez gonorriento{,s}`,
		// Respellings and abbreviations
		`kabr${ON} kul{o,ero,era,eros} koño mrda mierd pndj{,o,a,os} pndejo{,s} vrg vrga
		jilipollas marik{on,ones} hdp{,s,m} hdlgp hdspm hdtpm hijodep hpta{,s} jpta lpqtp ptmr
		chtm chsm mmgv{,o} mmhvo`,
		// Slurs
		`maric{a,as,o,os} maric${ON} maricon{azo,azos,ada,adas,eria,cito,cete} amariconad${NOUN}
		bollera{,s} marimach{o,a,os,as} travelo{,s} travuco{,s} sarasa{,s} bujarr{a,as,on,ones}
		trolo{,s} {muerdealmohada,soplanuca,tragasable}s sidos${NOUN} mongol{o,os}
		mogolic${NOUN} {maraco,fleto,colipato}{,s}
		sudaca{,s} sudaka{,s} negrata{,s} moraco{,s} venec${NOUN} feminazi{,s} indiaco{,s}`,
	],
	stems: `mierda pendej gilipoll hijueput hijoput hijodeput hijadeput putamadre malparid chingatu
		chingada conchetumar`,
	ambiguous: 'polla pollas perra perras zorra zorras mamon mamada mamadas pija tetas orto chucha',
	shorthand: 'mrd ptm ctm csm alv qlo mmg',
	names: `marica marico verga cagan pajero pinga sarasa concha mamon chucha jodo joda jodan vergas follo
		folla garcha culia moro panchito`,
};
